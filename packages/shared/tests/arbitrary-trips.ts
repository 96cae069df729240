import fc from 'fast-check'

import { CLOSURE, during, inMinutes, JAM, lanePlan, LIMIT, onRoute, RAMP, TRUCK } from './invented-trip.ts'

const KINDS = [
    JAM,
    { ...JAM, subtype: 'accident', isBlocked: true },
    { ...JAM, subtype: 'works' },
    CLOSURE,
    RAMP,
    { ...LIMIT, maxWeightT: 7.5 },
    { subtype: 'daily', ...lanePlan('#xx^|s') },
]

const toWindows = (lengths: number[][]) => {
    let end = -200
    return during(...lengths.map(([gap, length]) => [end + gap, (end += gap + length)]))
}

const minutes = (max) => fc.integer({ min: 1, max })

const times = (longestGap) =>
    fc.oneof(
        fc.constant({}),
        minutes(longestGap).map((start) => ({ startAt: inMinutes(start) })),
        fc.array(fc.tuple(minutes(longestGap), minutes(900)), { minLength: 1, maxLength: 4 }).map(toWindows)
    )

/** Reports of all kinds on a route of 600 km, with delays of up to five hours. */
export const arbitraryEntries = (longestGap: number) =>
    fc
        .array(fc.tuple(fc.nat(560), fc.nat(40), fc.constantFrom(...KINDS), times(longestGap), minutes(300)), {
            maxLength: 10,
            size: 'max',
        })
        .map((drawn) =>
            drawn
                .toSorted(([first], [second]) => first - second)
                .map(([km, long, kind, when, delay]) =>
                    onRoute(km, km + long, { ...kind, ...when, delayS: kind.kind === 'warning' ? delay * 60 : null })
                )
        )

export const arbitraryVehicle = fc.constantFrom(null, { kind: 'car' }, TRUCK)
