import type { LatLon } from '@motorway-traffic/shared'

import { toDegrees, toSteps } from '../../../common/rounding.ts'

const MAX_RANGE = 20

interface Spot extends LatLon {
    postcode?: string | undefined
}

/** "12 A" is 12a, "3;5" is both, and "10-14" is 10, 12 and 14. */
const numbersIn = (text: string): string[] =>
    text
        .toLowerCase()
        .replaceAll(' ', '')
        .split(/[;,]/)
        .flatMap((part) => {
            const [from = 0, to = 0] = /^(\d+)[-–](\d+)$/.exec(part)?.slice(1).map(Number) ?? []
            if (to <= from || to - from > MAX_RANGE) return part.match(/\d+[a-z]?/g) ?? []
            const step = (to - from) % 2 === 0 ? 2 : 1
            return Array.from({ length: (to - from) / step + 1 }, (_, index) => String(from + index * step))
        })

/** A street's houses as one short text, each as `|number,north,east,postcode` and relative to the street. */
export const packHouses = (marks: readonly (Spot & { number?: string })[], street: Spot): string | undefined => {
    const houses = new Map<string, string>()
    for (const { number, lat, lon, postcode } of marks) {
        if (number === undefined) continue
        const offset = `${toSteps(lat) - toSteps(street.lat)},${toSteps(lon) - toSteps(street.lon)}`
        const spot = postcode === undefined || postcode === street.postcode ? offset : `${offset},${postcode}`
        // "12" on a door of its own beats the 12 in "10-14".
        for (const each of numbersIn(number)) if (each === number || !houses.has(each)) houses.set(each, spot)
    }
    return houses.size === 0 ? undefined : [...houses].map(([number, spot]) => `|${number},${spot}`).join('')
}

export const findHouse = (houses: string, number: string, street: Spot): Spot | null => {
    const start = houses.indexOf(`|${number},`)
    if (start === -1) return null
    const [, north, east, postcode = street.postcode] = houses
        .slice(start + 1)
        .split('|', 1)
        .join()
        .split(',')
    return {
        lat: toDegrees(toSteps(street.lat) + Number(north)),
        lon: toDegrees(toSteps(street.lon) + Number(east)),
        postcode,
    }
}
