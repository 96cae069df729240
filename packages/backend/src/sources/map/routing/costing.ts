import type { Query } from '@valhallajs/valhallajs'

/** What the law advises where there is no limit. No road is driven faster, and knowing that shortens the search. */
export const ADVISORY_KMH = 130

// The first takes an eighth off time on motorways. The second charges for each change of road, as in a town.
const FOR_MOTORWAYS = { use_highways: 1, maneuver_penalty: 90 }

/** Always a car's: `truck` would need limits that the engine has not been given, and ends the process without. */
export const costing = (topSpeedKmh = ADVISORY_KMH, prefersMotorways = false): Query => ({
    costing: 'auto',
    costing_options: {
        auto: {
            top_speed: Math.round(Math.min(topSpeedKmh, ADVISORY_KMH)),
            // By default, a road that is faster than the vehicle is shunned.
            speed_penalty_factor: 0,
            ...(prefersMotorways && FOR_MOTORWAYS),
        },
    },
})
