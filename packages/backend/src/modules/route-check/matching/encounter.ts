import type { Stretch } from '../geometry/route-line.ts'

export type Side = 'ours' | 'opposite' | 'unknown'

/** A stretch of the route that runs along an item. */
export interface Encounter extends Stretch {
    side: Side
    /** How much of the item that is, from 0 to 1. */
    share: number
}

export const encounterAt = (atM: number, side: Side): Encounter => ({ startM: atM, endM: atM, side, share: 1 })
