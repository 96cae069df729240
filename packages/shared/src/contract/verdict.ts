import { z } from 'zod'

import { instantSchema } from './basics.ts'
import { reportSchema } from './reports.ts'
import { reportSectionSchema } from './sections.ts'

export const barrierSchema = z.enum(['carriageway', 'ramp', 'weight', 'trucks', 'width'])
export type Barrier = z.infer<typeof barrierSchema>

/** Enough of a report to name it in a sentence. */
export const mentionSchema = reportSchema
    .pick({ id: true, kind: true, subtype: true, hazard: true, rampKind: true, place: true, stretch: true })
    .extend({
        ...reportSchema.pick({ speedLimitKmh: true, maxWidthM: true, maxWeightT: true }).shape,
        barrier: barrierSchema.nullable().describe('What shuts the way, or may shut it for this vehicle.'),
        closes: z.boolean().describe('It shuts the way for this vehicle while it is in force.'),
        lanes: z.object({ open: z.int(), usual: z.int() }).nullable(),
        roadId: z.string(),
        alongM: z.int(),
        passAt: instantSchema,
        startAt: instantSchema.nullable().describe('The start of the window that bears on the trip.'),
        endAt: instantSchema.nullable(),
    })
export type Mention = z.infer<typeof mentionSchema>

export const verdictLevelSchema = z.enum(['closed', 'unknown', 'delayed', 'restricted', 'clear'])
export type VerdictLevel = z.infer<typeof verdictLevelSchema>

export const drivingBanSchema = z.object({
    kind: z.enum(['sunday', 'holiday', 'regional-holiday', 'summer-saturday']),
    startAt: instantSchema,
    endAt: instantSchema,
})
export type DrivingBan = z.infer<typeof drivingBanSchema>

export const verdictSchema = z.object({
    level: verdictLevelSchema,
    delayS: z.int().describe('The delay to expect, with each jam faded by the time until it is reached.'),
    delayIncomplete: z.boolean().describe('A jam or accident has no figure and is not in delayS.'),
    jamCount: z.int().describe('How many hold-ups delayS comes from. One that is reported twice counts once.'),
    breakS: z.int().describe("A truck's breaks, which are in neither durationS nor delayS."),
    arriveAt: instantSchema.describe('The departure plus durationS, delayS and breakS.'),
    counts: z.record(reportSectionSchema, z.int()).describe('The reports that affect the trip.'),
    worst: mentionSchema.nullable().describe('What shuts the way, or else the worst warning.'),
    closedUntil: instantSchema
        .nullable()
        .describe('When the place that `worst` shuts opens, following phases counted.'),
    worstWorks: mentionSchema.nullable().describe('The roadworks that do most. Null if none costs anything.'),
    closeCall: mentionSchema.nullable().describe('The closure that is missed most narrowly.'),
    conflict: mentionSchema.nullable().describe('A long closure whose own lane plan shows running lanes.'),
    vehicleLimits: z.array(mentionSchema).describe('Limits on the trip, but for those that the vehicle stays under.'),
    drivingBan: drivingBanSchema.nullable().describe('The first ban for trucks over 7.5 t that the trip touches.'),
    unchecked: z.array(reportSectionSchema).describe('Sections that failed or are too old to call a road clear.'),
    outdated: z.array(reportSectionSchema).describe('Those of `unchecked` that have data, but old data.'),
    uncoveredRoads: z.array(z.string()).describe('Motorways driven on which the operator publishes nothing.'),
    noMotorway: z.boolean().describe('The route has no motorway that the operator covers.'),
    jamsUnknown: z.boolean().describe('The departure is over two hours away.'),
    moreWorksPossible: z.boolean().describe('The departure is over a week away.'),
})
export type Verdict = z.infer<typeof verdictSchema>
