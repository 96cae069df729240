import { type ParkingArea, roadDisplayName } from '@motorway-traffic/shared'

import { firstMatch, toSingleLines } from './clean-text.ts'
import { toFacilities } from './facilities.ts'
import type { Located, RawItem } from './raw-item.ts'
import { titleParts, toSiteDirection } from './site-names.ts'

const spacesIn = (lines: readonly string[], pattern: RegExp): number | null => {
    const [count] = firstMatch(lines, pattern)
    return count === undefined ? null : Number(count)
}

export const toParkingArea = (raw: RawItem, located: Located): ParkingArea => {
    const lines = toSingleLines(raw.description)
    const name = raw.subtitle
    return {
        ...located,
        name: name === '' ? roadDisplayName(located.roadId) : name,
        direction: toSiteDirection(titleParts(raw.title)[0] ?? firstMatch([name], / Ri\. (.+)$/)[0]),
        nearTown: null,
        carSpaces: spacesIn(lines, /^PKW[ -]Stellplätze: (\d{1,5})$/i),
        truckSpaces: spacesIn(lines, /^LKW[ -]Stellplätze: (\d{1,5})$/i),
        facilities: toFacilities(raw.lorryParkingFeatureIcons.map(({ description }) => description)),
        liveTruckFree: null,
        liveUpdatedAt: null,
    }
}
