import { zValidator } from '@hono/zod-validator'
import type { z } from 'zod'

import { ApiFailure } from './errors.ts'

const describeIssue = ({ path, message }: z.core.$ZodIssue): string =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Hono infers the handler's input from it
export const validated = <Target extends 'json' | 'query', Schema extends z.ZodType>(target: Target, schema: Schema) =>
    zValidator(target, schema, (result) => {
        if (!result.success) {
            throw new ApiFailure('invalid-request', result.error.issues.slice(0, 3).map(describeIssue).join('; '))
        }
    })
