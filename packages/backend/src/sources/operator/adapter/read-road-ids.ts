import { toRoadId } from '@motorway-traffic/shared'
import { z } from 'zod'

const MAX_ROADS = 1000

const roadListSchema = z.object({ roads: z.array(z.string().catch('')).max(MAX_ROADS) })

export const readRoadIds = (body: unknown): string[] => {
    const roadIds = roadListSchema.safeParse(body).data?.roads.flatMap((name) => toRoadId(name) ?? []) ?? []
    if (roadIds.length === 0) throw new Error('The reply holds no list of roads')
    return [...new Set(roadIds)]
}
