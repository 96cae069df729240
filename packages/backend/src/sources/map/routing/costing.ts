import type { Query } from '@valhallajs/valhallajs'

// The first takes an eighth off time on motorways. The second charges for each change of road, as in a town.
const FOR_MOTORWAYS = { use_highways: 1, maneuver_penalty: 90 }

/** Always a car's: `truck` would need limits that the engine has not been given, and ends the process without. */
export const costing = (topSpeedKmh?: number, prefersMotorways = false): Query => ({
    costing: 'auto',
    costing_options: {
        auto: {
            // With the default factor, a road that is faster than the vehicle is shunned.
            ...(topSpeedKmh !== undefined && { top_speed: Math.round(topSpeedKmh), speed_penalty_factor: 0 }),
            ...(prefersMotorways && FOR_MOTORWAYS),
        },
    },
})
