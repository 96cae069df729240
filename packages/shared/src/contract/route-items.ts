import { z } from 'zod'

import { instantSchema } from './basics.ts'
import { type Report, reportSchema } from './reports.ts'
import { type ReportSection, reportSectionSchema } from './sections.ts'
import { type ChargingStation, chargingStationSchema, type ParkingArea, parkingAreaSchema } from './services.ts'

/** An item of the feed with the section that tells its type. */
export type FeedEntry =
    | { section: ReportSection; item: Report }
    | { section: 'parking'; item: ParkingArea }
    | { section: 'charging'; item: ChargingStation }

export const relevanceSchema = z.enum(['affects', 'other-time', 'other-direction', 'not-passed'])
export type Relevance = z.infer<typeof relevanceSchema>

/** Where an item lies on a route, which holds for any departure time. */
const placementSchema = z.object({
    alongM: z.int().describe('Where the route first drives the item, or else the nearest place alongside.'),
    untilM: z.int().describe('Where the route leaves the item.'),
    enterS: z.int().describe('Driving time to alongM, without delays.'),
    leaveS: z.int().describe('Driving time to untilM, without delays.'),
    share: z.number().describe('How much of the item is driven, from 0 to 1.'),
    drivenRoadId: z.string().nullable().describe('The motorway that the route is on there.'),
    directionUnknown: z.boolean().describe('It is taken to be on our side because nothing says which side it is on.'),
    takesShutRamp: z.boolean().optional().describe("The route takes a slip road that this warning's text shuts."),
    relevance: relevanceSchema,
})
export type Placement = z.infer<typeof placementSchema>
export type PlacedEntry = FeedEntry & Placement

const judgedSchema = placementSchema.extend({
    passAt: instantSchema,
    closeCall: z
        .boolean()
        .describe('A closure that is not in force at passAt, but may well be when the trip gets there.'),
    closes: z.boolean().describe('It is on our way, and shuts it for this vehicle whenever it is in force.'),
    expectedDelayS: z.int().describe("What is left of the report's delay at passAt, for the share that is driven."),
    mayBeGone: z.boolean().describe('It has no stated end, and passAt is over an hour after the data.'),
})

export const routeItemSchema = z.discriminatedUnion('section', [
    judgedSchema.extend({ section: reportSectionSchema, item: reportSchema }),
    judgedSchema.extend({ section: z.literal('parking'), item: parkingAreaSchema }),
    judgedSchema.extend({ section: z.literal('charging'), item: chargingStationSchema }),
])
export type RouteItem = z.infer<typeof routeItemSchema>

export const isReportEntry = <Entry extends FeedEntry>(entry: Entry): entry is Extract<Entry, { item: Report }> =>
    entry.section !== 'parking' && entry.section !== 'charging'

export type RouteReport = Extract<RouteItem, { item: Report }>
