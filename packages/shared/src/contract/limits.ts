export const MIN_ROUTE_POINTS = 2
export const MAX_ROUTE_POINTS = 7
export const MAX_THROUGH_POINTS = 50
export const MAX_ROUTE_OPTIONS = 3
export const MAX_POINT_LABEL_LENGTH = 200
export const MAX_DEPARTURE_DAYS = 14

export const MIN_PLACE_QUERY_LENGTH = 2
export const MAX_PLACE_QUERY_LENGTH = 200

export const MIN_FEEDBACK_LENGTH = 10
export const MAX_FEEDBACK_LENGTH = 2000
export const MAX_REPLY_ADDRESS_LENGTH = 254
