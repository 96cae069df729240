import { z } from 'zod'

import { answerSchema, instantSchema, latLonSchema } from './basics.ts'
import { sectionStatesSchema } from './sections.ts'

export const KNOWN_FACILITIES = [
    'fuel',
    'restaurant',
    'kiosk',
    'shop',
    'toilets',
    'accessible-toilets',
    'shower',
    'hotel',
    'picnic',
    'playground',
    'fresh-water',
    'first-aid',
    'defibrillator',
    'doctor',
    'police',
    'toll-terminal',
    'shelter',
    'dog-run',
    'fitness',
    'info-board',
    'parking-sensors',
    'bins',
    'noise-barrier',
    'wildlife-fence',
] as const
export type KnownFacility = (typeof KNOWN_FACILITIES)[number]

const siteShape = {
    id: z.string(),
    roadId: z.string(),
    name: z.string(),
    ...latLonSchema.shape,
    direction: z.string().describe('The town that its carriageway leads to; empty when the operator names none.'),
}

export const parkingAreaSchema = z.object({
    ...siteShape,
    nearTown: z.string().nullable().describe('The nearest town, for a rest area that has no direction.'),
    carSpaces: z.int().nullable(),
    truckSpaces: z.int().nullable(),
    facilities: z.array(z.string()).describe(`${KNOWN_FACILITIES.join(', ')}, or the operator's own label.`),
    liveTruckFree: z.int().nullable().describe('0 means full; null means no live data.'),
    liveUpdatedAt: instantSchema.nullable(),
})
export type ParkingArea = z.infer<typeof parkingAreaSchema>

export const chargingStationSchema = z.object({
    ...siteShape,
    address: z.string().nullable(),
    provider: z.string().describe('Empty when the operator names none.'),
    connectors: z.array(z.object({ plugType: z.string(), powerKw: z.number().nullable() })),
    chargePointCount: z.int().nullable(),
})
export type ChargingStation = z.infer<typeof chargingStationSchema>

export const parkingAnswerSchema = answerSchema.extend({
    items: z.array(parkingAreaSchema),
    sections: sectionStatesSchema,
})
export type ParkingAnswer = z.infer<typeof parkingAnswerSchema>

export const chargingAnswerSchema = answerSchema.extend({
    items: z.array(chargingStationSchema),
    sections: sectionStatesSchema,
})
export type ChargingAnswer = z.infer<typeof chargingAnswerSchema>
