import { readFile } from 'node:fs/promises'

import type { z } from 'zod'

/** Null for a JSON file that is missing, damaged or of another shape. */
export const readValid = <Value>(file: string, schema: z.ZodType<Value>): Promise<Value | null> =>
    readFile(file, 'utf8')
        .then((json) => schema.parse(JSON.parse(json)))
        .catch(() => null)
