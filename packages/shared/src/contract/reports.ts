import { z } from 'zod'

import { answerSchema, instantSchema, latLonSchema } from './basics.ts'
import { sectionStatesSchema } from './sections.ts'

export const timeWindowSchema = z.object({ startAt: instantSchema, endAt: instantSchema })
export type TimeWindow = z.infer<typeof timeWindowSchema>

export const laneSchema = z.enum(['open', 'closed', 'oncoming', 'shoulder', 'barrier', 'edge', 'unknown'])
export type Lane = z.infer<typeof laneSchema>

export const reportKindSchema = z.enum(['warning', 'closure', 'roadworks'])
export type ReportKind = z.infer<typeof reportKindSchema>

export const reportSubtypeSchema = z
    .enum(['permanent', 'daily', 'full', 'ramp', 'vehicles', 'jam', 'accident', 'hazard', 'works', 'other'])
    .describe(
        'Roadworks: permanent, daily. Closures: full, ramp, vehicles (a weight or truck ban). ' +
            'Warnings: jam, accident, hazard, works (works or a shut lane), other.'
    )
export type ReportSubtype = z.infer<typeof reportSubtypeSchema>

export const hazardSchema = z.enum([
    'wrong-way-driver',
    'fire',
    'accident',
    'breakdown',
    'people',
    'animals',
    'objects',
    'slippery',
    'flooding',
    'poor-visibility',
    'storm',
    'clearing-up',
    'event',
])
export type Hazard = z.infer<typeof hazardSchema>

export const shutPartSchema = z
    .enum([
        'carriageway',
        'left-lane',
        'middle-lane',
        'right-lane',
        'lane',
        'shoulder',
        'exit',
        'entry',
        'side-road',
        'rest-area',
    ])
    .describe('lane: the text does not say which. side-road: a parallel roadway or a link between motorways.')
export type ShutPart = z.infer<typeof shutPartSchema>

export const reportSchema = z.object({
    id: z.string().describe("The operator's identifier, unchanged."),
    roadId: z.string().describe('The road that the operator filed it under.'),
    kind: reportKindSchema,
    subtype: reportSubtypeSchema,
    title: z.string(),
    subtitle: z.string(),
    description: z.array(z.string()).describe("The operator's own German text."),
    ...latLonSchema.shape,
    extentCoords: z.array(latLonSchema).describe('In the direction of travel.'),
    extentKind: z
        .enum(['line', 'ends', 'point'])
        .describe('Whether extentCoords follows the road, holds only the first and last point, or one point.'),
    onRamp: z.boolean().describe('It lies on slip roads only.'),
    rampKind: z.enum(['exit', 'entry', 'link']).nullable().describe('Which slip road. A link joins two motorways.'),
    startAt: instantSchema.nullable(),
    endAt: instantSchema.nullable(),
    windows: z.array(timeWindowSchema).describe('Sorted and merged. Empty when the start or the end is unknown.'),
    timeUnreadable: z.boolean().describe('The text names times that were not understood, so it may apply at any time.'),
    isFuture: z.boolean(),
    isBlocked: z.boolean().describe("The carriageway is shut, by a full closure or by a warning's text."),
    isTrafficShifted: z
        .boolean()
        .describe('Filed as a full closure for over two weeks, yet its lane plan shows running lanes. Not blocked.'),
    hazard: hazardSchema.nullable().describe('The gravest thing that a warning names.'),
    shut: z.array(shutPartSchema).describe("What a warning's text says is shut, without what is lifted or passable."),
    shutJunction: z
        .object({ end: z.enum(['first', 'last']), distanceM: z.int() })
        .optional()
        .describe('Where the ramp in `shut` is: so far behind the first point, or ahead of the last.'),
    inBothDirections: z.boolean().describe('The text shuts the opposite carriageway too.'),
    lanesLeft: z.int().nullable().describe("How many lanes a warning's text says that the road narrows to."),
    bansTrucks: z.boolean().describe('Shut to trucks: all of them, or with maxWeightT those over that weight.'),
    diversion: z.string().nullable().describe('The diversion that the operator signs: "U24", or "U23, U25".'),
    direction: z.object({ from: z.string(), to: z.string() }).nullable(),
    stretch: z.string().nullable().describe('The junctions, in words: "Kamen-Zentrum – Dortmund/Unna".'),
    place: z.string().nullable().describe('The one junction to name in a sentence: "Kamen-Zentrum".'),
    projectId: z.string().nullable(),
    delayS: z.int().nullable(),
    averageSpeedKmh: z.number().nullable(),
    lanes: z.array(laneSchema).describe('The cross-section, left to right.'),
    lengthM: z.int().nullable(),
    speedLimitKmh: z.number().nullable(),
    maxWidthM: z.number().nullable().describe('The whole passage, not one lane.'),
    maxWeightT: z.number().nullable(),
    fetchedAt: instantSchema.describe('When this version of the report arrived.'),
})
export type Report = z.infer<typeof reportSchema>

export const reportsAnswerSchema = answerSchema.extend({
    items: z.array(reportSchema).describe('In order along the road.'),
    sections: sectionStatesSchema,
})
export type ReportsAnswer = z.infer<typeof reportsAnswerSchema>
