import type { z } from 'zod'

/** Undefined for text that is not JSON of that shape. */
export const parseJson = <Value>(text: string, schema: z.ZodType<Value>): Value | undefined => {
    try {
        return schema.safeParse(JSON.parse(text)).data
    } catch {
        return undefined
    }
}
