import type { Vehicle } from '../contract/vehicle.ts'

import type { TripContext } from './trip-context.ts'

// Regulation (EC) 561/2006, articles 6 and 7.
export const DRIVING_BEFORE_BREAK_S = 4.5 * 3600
export const BREAK_S = 45 * 60
export const DAILY_DRIVING_S = 9 * 3600

/**
 * How long a vehicle has rested by the time it has driven for `drivenS` on free roads. Jams do not count: one that
 * fades would take a break with it, and leaving later would arrive earlier.
 */
export const breaksBefore = (drivenS: number, vehicle: Vehicle | null | undefined): number =>
    vehicle?.kind === 'truck' && drivenS > 0 ? (Math.ceil(drivenS / DRIVING_BEFORE_BREAK_S) - 1) * BREAK_S : 0

/** From the departure to the arrival on free roads. */
export const freeTripS = ({ durationS, vehicle }: TripContext): number => durationS + breaksBefore(durationS, vehicle)
