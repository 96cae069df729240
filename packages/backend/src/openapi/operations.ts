import type { ErrorCode } from '@motorway-traffic/shared'

import type { QUERIES, SchemaName } from './schemas.ts'

export interface Operation {
    method: 'get' | 'post' | 'put'
    path: string
    summary: string
    query?: keyof typeof QUERIES
    body?: SchemaName
    status?: number
    answer: SchemaName
    refusals: ErrorCode[]
}

const READ: ErrorCode[] = ['invalid-request', 'rate-limited', 'internal']
const WRITE: ErrorCode[] = [...READ, 'request-timeout', 'body-too-large', 'overloaded']

const byRoad = (path: string, summary: string, answer: SchemaName): Operation => ({
    method: 'get',
    path,
    summary,
    query: 'road',
    answer,
    refusals: [...READ, 'unknown-road'],
})

export const OPERATIONS: Operation[] = [
    {
        method: 'post',
        path: '/route-check',
        summary: 'The route through the points, what lies along it, and the verdict',
        body: 'RouteCheckRequest',
        answer: 'RouteCheckAnswer',
        refusals: [...WRITE, 'departure-too-far', 'point-off-map', 'point-unreachable'],
    },
    {
        method: 'get',
        path: '/places',
        summary: 'Suggestions for a place that is being typed',
        query: 'place',
        answer: 'PlacesAnswer',
        refusals: READ,
    },
    {
        method: 'get',
        path: '/roads',
        summary: 'The motorways, in order of number',
        answer: 'RoadsAnswer',
        refusals: [...READ, 'unavailable'],
    },
    byRoad('/reports', "A motorway's warnings, closures and roadworks, current and planned", 'ReportsAnswer'),
    byRoad('/parking', "A motorway's rest areas", 'ParkingAnswer'),
    byRoad('/charging', "A motorway's charging stations", 'ChargingAnswer'),
    {
        method: 'post',
        path: '/feedback',
        summary: 'Stores a message; the same message sent again is stored once',
        body: 'FeedbackRequest',
        status: 201,
        answer: 'Answer',
        refusals: [...WRITE, 'feedback-full'],
    },
    {
        method: 'get',
        path: '/health',
        summary: 'How current the feed and the map are',
        answer: 'HealthAnswer',
        refusals: ['internal'],
    },
    {
        method: 'put',
        path: '/stand-in',
        summary: "Sets the stand-in's switches; not there on a real map",
        body: 'StandInSwitches',
        answer: 'StandInAnswer',
        refusals: [...WRITE, 'not-found'],
    },
]
