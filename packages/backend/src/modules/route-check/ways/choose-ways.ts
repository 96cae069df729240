import { MAX_ROUTE_OPTIONS, sum, threatensTrip } from '@motorway-traffic/shared'

import type { RouteLine, Stretch } from '../geometry/route-line.ts'
import { type JudgedWay, secondsOf } from '../trip-checker.ts'

import { differencesOf, totalM } from './differences.ts'
import { closesOnArrival, obstaclesOn } from './obstacles.ts'
import { overlapM } from './signs.ts'

export interface ChosenWay {
    way: JudgedWay
    isKept: boolean
    isWayRound: boolean
}

interface Candidates {
    usual: JudgedWay
    /** Null if it cannot be driven. */
    kept: JudgedWay | null
    round: JudgedWay | null
    others: readonly JudgedWay[]
}

const SAME_WAY_M = 100
const CLEARLY_DIFFERENT = { share: 0.15, alwaysM: 50_000 }
const WORTH_SAVING_S = 300
const SENSIBLE = { factor: 1.3, extraS: 300 }
// Nothing is reported off the motorway, so a time there is the less certain.
const OFF_MOTORWAY_S_PER_M = 0.015

export const offMotorwayM = ({ roadways }: RouteLine, within: Stretch): number =>
    sum(roadways.map((each) => (each.kind !== 'ramp' && each.roadIds.length === 0 ? overlapM(each, within) : 0)))

const ownM = (way: JudgedWay, other: JudgedWay): number =>
    totalM(differencesOf(way.route.line.track, other.route.line.track))

/** 0 for a way that gets through, then close calls, then closures. */
const hindrance = (way: JudgedWay): number =>
    Number(obstaclesOn(way, threatensTrip).length > 0) + Number(obstaclesOn(way, closesOnArrival).length > 0)

const costOf = (way: JudgedWay): number =>
    secondsOf(way) + OFF_MOTORWAY_S_PER_M * offMotorwayM(way.route.line, { startM: 0, endM: Infinity })

const addsSomethingTo = (way: JudgedWay, other: JudgedWay): boolean =>
    secondsOf(way) <= secondsOf(other) - WORTH_SAVING_S ||
    hindrance(way) < hindrance(other) ||
    ownM(way, other) >= Math.min(CLEARLY_DIFFERENT.alwaysM, CLEARLY_DIFFERENT.share * way.route.distanceM)

/** The usual route, the way round and the kept way, and then the best of the others that are clearly different. */
export const chooseWays = ({ usual, kept, round, others }: Candidates): ChosenWay[] => {
    const chosen: ChosenWay[] = [{ way: usual, isKept: false, isWayRound: false }]
    if (round !== null) chosen.push({ way: round, isKept: false, isWayRound: true })

    if (kept !== null) {
        const same = chosen.find(({ way }) => ownM(kept, way) < SAME_WAY_M)
        if (same === undefined) chosen.push({ way: kept, isKept: true, isWayRound: false })
        else Object.assign(same, { isKept: true, way: same.way === usual ? usual : kept })
    }

    const slowestS = secondsOf(round ?? usual) * SENSIBLE.factor + SENSIBLE.extraS
    const ranked = others
        .filter((way) => secondsOf(way) <= slowestS)
        .sort((first, second) => costOf(first) - costOf(second))
        .sort((first, second) => hindrance(first) - hindrance(second))
    for (const way of ranked) {
        if (chosen.length < MAX_ROUTE_OPTIONS && chosen.every((each) => addsSomethingTo(way, each.way))) {
            chosen.push({ way, isKept: false, isWayRound: false })
        }
    }
    return chosen
}
