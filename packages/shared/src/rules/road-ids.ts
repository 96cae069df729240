const ROAD_ID = /^(?:BAB|A)\s*(\d{1,3})\s*([a-z]?)$/i

/** `A7`, `a7` and `A 7` all give `A7`; anything that is no motorway number gives null. */
export const toRoadId = (text: string): string | null => {
    const [, number, suffix = ''] = ROAD_ID.exec(text.trim()) ?? []
    return number === undefined ? null : `A${Number(number)}${suffix.toLowerCase()}`
}

export const roadDisplayName = (roadId: string): string => roadId.replace(/^A(?=\d)/, 'A ')

const paddedNumber = (roadId: string): string => roadId.replace(/\d+/, (digits) => digits.padStart(3, '0'))

export const compareRoadIds = (first: string, second: string): number =>
    paddedNumber(first).localeCompare(paddedNumber(second), 'en')
