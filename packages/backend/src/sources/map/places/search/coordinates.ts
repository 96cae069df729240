import { type LatLon, latLonSchema } from '@motorway-traffic/shared'

const DECIMAL = String.raw`(-?\d{1,3}[.,]\d+) ?°?`
const SEXAGESIMAL = String.raw`(\d{1,3}) ?° ?(\d{1,2}(?:[.,]\d+)?) ?['′’] ?(?:(\d{1,2}(?:[.,]\d+)?) ?(?:["″”]|''))?`
const angle = (sides: string): string => `(?:([${sides}]) ?)?(?:${DECIMAL}|${SEXAGESIMAL})(?: ?([${sides}]))?`
const COORDINATES = new RegExp(String.raw`^(?:geo:|[(\[] ?)?${angle('ns')}(?: ?[,;/] ?| )${angle('eow')} ?[)\]]?$`, 'i')
const GROUPS_PER_ANGLE = 6

const toNumber = (text = '0'): number => Number(text.replace(',', '.'))

const toAngle = ([before, decimal, degrees, minutes, seconds, after]: (string | undefined)[]): number => {
    const size = toNumber(decimal ?? degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600
    return Number((/[sw]/i.test(before ?? after ?? '') ? -size : size).toFixed(6))
}

/** Latitude, then longitude: "50.94, 6.96", "50,94 6,96" or 50°56'24"N 6°57'36"E. */
export const readCoordinates = (query: string): LatLon | null => {
    const groups = COORDINATES.exec(query.trim().replace(/\s+/g, ' '))?.slice(1)
    if (groups === undefined) return null
    const position = { lat: toAngle(groups), lon: toAngle(groups.slice(GROUPS_PER_ANGLE)) }
    return latLonSchema.safeParse(position).data ?? null
}
