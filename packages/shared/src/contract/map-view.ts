import { z } from 'zod'

export const mapTileQuerySchema = z.object({
    z: z.coerce.number().int().min(0),
    x: z.coerce.number().int().min(0),
    y: z.coerce.number().int().min(0),
})
