import * as contract from '@motorway-traffic/shared'

export const QUERIES = { road: contract.roadQuerySchema, place: contract.placeQuerySchema }

/** The parts of the contract that get a name of their own in the document. */
export const SCHEMAS = {
    Answer: contract.answerSchema,
    ChargingAnswer: contract.chargingAnswerSchema,
    ChargingStation: contract.chargingStationSchema,
    Detour: contract.detourSchema,
    Failure: contract.failureSchema,
    FeedbackRequest: contract.feedbackRequestSchema,
    HealthAnswer: contract.healthAnswerSchema,
    Instant: contract.instantSchema,
    LatLon: contract.latLonSchema,
    Mention: contract.mentionSchema,
    ParkingAnswer: contract.parkingAnswerSchema,
    ParkingArea: contract.parkingAreaSchema,
    Place: contract.placeSchema,
    PlacesAnswer: contract.placesAnswerSchema,
    Report: contract.reportSchema,
    ReportsAnswer: contract.reportsAnswerSchema,
    Road: contract.roadSchema,
    RoadsAnswer: contract.roadsAnswerSchema,
    RouteCheckAnswer: contract.routeCheckAnswerSchema,
    RouteCheckRequest: contract.routeCheckRequestSchema,
    RouteItem: contract.routeItemSchema,
    RouteResult: contract.routeResultSchema,
    SectionStates: contract.sectionStatesSchema,
    StandInAnswer: contract.answerSchema.extend({ switches: contract.standInSwitchesSchema }),
    StandInSwitches: contract.standInSwitchesSchema,
    Verdict: contract.verdictSchema,
}
export type SchemaName = keyof typeof SCHEMAS
