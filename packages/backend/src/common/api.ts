import type { HttpBindings } from '@hono/node-server'
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi'
import { ERROR_STATUS, type ErrorCode, failureSchema } from '@motorway-traffic/shared'
import type { z } from 'zod'

import type { Caller } from './caller.ts'
import { groupBy } from './collections.ts'
import { ApiFailure } from './errors.ts'

export interface ApiEnv {
    Bindings: HttpBindings
    Variables: { caller: Caller }
}
export type Api = OpenAPIHono<ApiEnv>

interface Json<Schema> {
    content: { 'application/json': { schema: Schema } }
}

const describeIssue = ({ path, message }: z.core.$ZodIssue): string =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message

/** Holds a module's routes. Each is declared once, for validation and for docs/openapi.json. */
export const createApi = (): Api =>
    new OpenAPIHono<ApiEnv>({
        defaultHook: (result) => {
            if (result.success) return
            throw new ApiFailure('invalid-request', result.error.issues.slice(0, 3).map(describeIssue).join('; '))
        },
    })

const asJson = <Schema>(schema: Schema): Json<Schema> => ({ content: { 'application/json': { schema } } })

export const jsonBody = <Schema extends z.ZodType>(schema: Schema): Json<Schema> & { required: true } => ({
    ...asJson(schema),
    required: true,
})

/** A route's answer, and the failures that are its own. Those that any request can meet are the default. */
export const answers = (schema: z.ZodType, codes: ErrorCode[] = [], status = 200): RouteConfig['responses'] => {
    const failures = [...groupBy(codes, (code) => ERROR_STATUS[code])].map(
        ([failed, group]) => [failed, { description: group.join(', '), ...asJson(failureSchema) }] as const
    )
    return {
        [status]: { description: 'Success', ...asJson(schema) },
        ...Object.fromEntries(failures),
        default: { description: 'A failure that any request can meet: see http-api.md', ...asJson(failureSchema) },
    }
}
