import {
    chargingStationSchema,
    parkingAreaSchema,
    type ReportSection,
    reportSchema,
    type Section,
} from '@motorway-traffic/shared'

import { readList } from '../../src/sources/operator/adapter/read-list.ts'
import { SERVICE_OF_SECTION } from '../../src/sources/operator/services.ts'

export const NOW = '2027-03-10T12:00:00+01:00'

export const readItems = (section: Section, items: unknown[]) => {
    const body = { [SERVICE_OF_SECTION[section]]: items }
    return [...readList(body, { roadId: 'A7', section }, Date.parse(NOW)).entries.values()].map(({ item }) => item)
}

/** Each of these also holds the result to the contract. */
export const readReport = (item: unknown, list: ReportSection = 'roadworks') =>
    reportSchema.parse(readItems(list, [item])[0])
export const readRestArea = (item: unknown) => parkingAreaSchema.parse(readItems('parking', [item])[0])
export const readCharger = (item: unknown) => chargingStationSchema.parse(readItems('charging', [item])[0])
