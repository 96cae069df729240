import { ERROR_STATUS, type Failure } from '@motorway-traffic/shared'
import type { ErrorHandler } from 'hono'
import { HTTPException } from 'hono/http-exception'

import { ApiFailure, TryLater } from '../common/errors.ts'
import type { LogFields, Logger } from '../common/logger.ts'

export const failureBody = ({ code, message, pointIndex }: ApiFailure): Failure => ({
    error: { code, message, pointIndex },
})

export const failureResponse = (failure: ApiFailure): Response =>
    new Response(JSON.stringify(failureBody(failure)), {
        status: ERROR_STATUS[failure.code],
        headers: {
            'Content-Type': 'application/json',
            ...(failure instanceof TryLater && { 'Retry-After': String(failure.retryAfterS) }),
        },
    })

// An error's message can quote what the client sent, so only its kind and its frames are logged.
const traceOf = ({ name, message, code, stack = '' }: NodeJS.ErrnoException): LogFields => ({
    name,
    code: code ?? null,
    frames: stack
        .replace(message, '')
        .split('\n')
        .filter((line) => line.startsWith('    at '))
        .join('\n'),
})

export const answerFailure =
    (log: Logger): ErrorHandler =>
    (error) => {
        if (error instanceof ApiFailure) return failureResponse(error)
        if (error instanceof HTTPException) return failureResponse(new ApiFailure('invalid-request', error.message))
        log.error('request-failed', traceOf(error))
        return failureResponse(new ApiFailure('internal', 'Something went wrong on our side.'))
    }
