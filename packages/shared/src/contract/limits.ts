export const MIN_ROUTE_POINTS = 2
export const MAX_ROUTE_POINTS = 7
export const MAX_THROUGH_POINTS = 100
/** In straight lines from one point of a trip, over its through points, to the next. */
export const MAX_THROUGH_SPAN_KM = 2000
export const MAX_ROUTE_OPTIONS = 3
export const MAX_POINT_LABEL_LENGTH = 200
export const MAX_DEPARTURE_DAYS = 14

export const MIN_PLACE_QUERY_LENGTH = 2
export const MAX_PLACE_QUERY_LENGTH = 200

export const MIN_FEEDBACK_LENGTH = 10
export const MAX_FEEDBACK_LENGTH = 2000
export const MAX_REPLY_ADDRESS_LENGTH = 254
