import { z } from 'zod'

export const ERROR_STATUS = {
    'invalid-request': 400,
    'not-found': 404,
    'unknown-road': 404,
    'request-timeout': 408,
    'body-too-large': 413,
    'departure-too-far': 422,
    'point-off-map': 422,
    'point-unreachable': 422,
    'rate-limited': 429,
    internal: 500,
    overloaded: 503,
    unavailable: 503,
    'feedback-full': 507,
} as const
export type ErrorCode = keyof typeof ERROR_STATUS

export const failureSchema = z.object({
    error: z.object({
        // An open set, so that a released app still understands a newer backend's failures.
        code: z.string(),
        message: z.string(),
        pointIndex: z.int().optional().describe('Which of the route points is at fault, counted from 0.'),
    }),
})
export type Failure = z.infer<typeof failureSchema>
