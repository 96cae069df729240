import type { ParkingArea } from '@motorway-traffic/shared'
import { z } from 'zod'

/** For a site of unknown size. The largest rest areas have a few hundred truck spaces. */
const MAX_TRUCK_SPACES = 1000

const trucks = z.object({ truck: z.int().min(0) })
const countSchema = z.object({ id: z.string(), free: trucks, capacity: trucks.nullable().catch(null) })

/** By the rest area's id. */
export type TruckCounts = ReadonlyMap<string, z.infer<typeof countSchema>>

export const readTruckCounts = (body: unknown): TruckCounts => {
    if (!Array.isArray(body)) throw new Error('The reply holds no list of truck counts')
    const counts = body.flatMap((item) => countSchema.safeParse(item).data ?? [])
    return new Map(counts.map((count) => [count.id, count]))
}

/** Null where there is no count, or one that the site cannot hold. */
export const freeTruckSpaces = (area: ParkingArea, counts: TruckCounts): number | null => {
    const count = counts.get(area.id)
    const capacity = Math.min(count?.capacity?.truck ?? area.truckSpaces ?? Infinity, MAX_TRUCK_SPACES)
    return count !== undefined && capacity > 0 && count.free.truck <= capacity ? count.free.truck : null
}
