import { MAX_ROUTE_OPTIONS, threatensTrip } from '@motorway-traffic/shared'

import { type JudgedWay, secondsOf } from '../trip-checker.ts'

import { differencesOf } from './differences.ts'
import { closesOnArrival, obstaclesOn } from './obstacles.ts'
import { offMotorwayM, totalM } from './stretches.ts'

export interface ChosenWay {
    way: JudgedWay
    isKept: boolean
    isWayRound: boolean
}

const SAME_WAY_M = 100
const CLEARLY_DIFFERENT = { share: 0.15, alwaysM: 50_000 }
export const WORTH_SAVING_S = 300
const SENSIBLE = { factor: 1.3, extraS: 300 }
// Nothing is reported off the motorway, so a time there is the less certain.
const OFF_MOTORWAY_S_PER_M = 0.03

const ownM = (way: JudgedWay, other: JudgedWay): number =>
    totalM(differencesOf(way.route.line.track, other.route.line.track))

/** 0 for a way that gets through, then close calls, then closures. */
const hindrance = (way: JudgedWay): number =>
    Number(obstaclesOn(way, threatensTrip).length > 0) + Number(obstaclesOn(way, closesOnArrival).length > 0)

const costOf = (way: JudgedWay): number => secondsOf(way) + OFF_MOTORWAY_S_PER_M * offMotorwayM(way.route.line)

const addsSomethingTo = (way: JudgedWay, other: JudgedWay): boolean =>
    secondsOf(way) <= secondsOf(other) - WORTH_SAVING_S ||
    hindrance(way) < hindrance(other) ||
    ownM(way, other) >= Math.min(CLEARLY_DIFFERENT.alwaysM, CLEARLY_DIFFERENT.share * way.route.distanceM)

const bestFirst = (ways: readonly JudgedWay[]): JudgedWay[] =>
    ways
        .toSorted((first, second) => costOf(first) - costOf(second))
        .sort((first, second) => hindrance(first) - hindrance(second))

/** The usual route, then the best of the others that are sensible and clearly different. */
export const chooseWays = (usual: JudgedWay, others: readonly JudgedWay[]): ChosenWay[] => {
    const chosen: ChosenWay[] = [{ way: usual, isKept: false, isWayRound: false }]
    let slowestS = secondsOf(usual) * SENSIBLE.factor + SENSIBLE.extraS
    for (const way of bestFirst(others)) {
        // Beside an open usual route, a closed way is worth knowing of. Beside a way round it is not.
        if (way.verdict.level === 'closed' && chosen[1]?.isWayRound === true) break
        const isWayRound = chosen.length === 1 && hindrance(way) < hindrance(usual)
        if (isWayRound) slowestS = Math.max(slowestS, secondsOf(way) + SENSIBLE.extraS)
        if (secondsOf(way) <= slowestS && chosen.every((each) => addsSomethingTo(way, each.way))) {
            chosen.push({ way, isKept: false, isWayRound })
        }
    }
    return chosen.slice(0, MAX_ROUTE_OPTIONS)
}

/** Marks the kept way, which takes the last place if it is none of those chosen. */
export const withKept = (chosen: readonly ChosenWay[], kept: JudgedWay): ChosenWay[] => {
    const same = chosen.findIndex(({ way }) => ownM(kept, way) < SAME_WAY_M)
    if (same < 0) return [...chosen.slice(0, MAX_ROUTE_OPTIONS - 1), { way: kept, isKept: true, isWayRound: false }]
    // The usual route keeps its empty `through`; any other gets the kept way's own.
    return chosen.map((each, index) =>
        index === same ? { ...each, isKept: true, way: same === 0 ? each.way : kept } : each
    )
}
