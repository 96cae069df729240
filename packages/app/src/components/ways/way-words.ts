import { type Deviation, roadDisplayName, type RouteReport, type Turning } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDistance, formatDuration, joinFacts } from '../../lib/format'

import type { ComparedWay, Suggestion } from './compare-ways'

// Less is the slip roads at either end.
const MIN_OFF_MOTORWAY_M = 500

/** "via A 67" */
export const viaOf = ({ through, option }: ComparedWay): string => {
    const via = option?.via ?? []
    if (via.length > 0) return t('ways:via', { via: via.join(', ') })
    return t(through.length === 0 ? 'ways:usual' : 'ways:kept')
}

export const nameOf = (way: ComparedWay): string => {
    const via = viaOf(way)
    if (way.option === undefined || way.option.via.length === 0) return via
    if (way.through.length === 0) return t('ways:usualVia', { via })
    return t(way.option.isWayRound ? 'ways:roundVia' : 'ways:otherVia', { via })
}

export const suggestionOf = ({ reason, extraS }: Suggestion): string =>
    reason === 'time' ? t('ways:quicker', { time: formatDuration(-extraS) }) : t('ways:round')

export const detailOf = ({ way, extraS }: Suggestion): string =>
    joinFacts(viaOf(way), extraS > 0 && `+${formatDuration(extraS)}`)

const unbroken = (road: string): string => road.replace(' ', '\u00a0')

const turningOf = (turn: 'leave' | 'rejoin', { name, isJunction, roadId }: Turning): string => {
    const place = name === null ? '' : t(isJunction ? 'ways:at' : 'ways:near', { name })
    return roadId === null
        ? t(`ways:${turn}Route`, { place })
        : t(`ways:${turn}`, { place, road: roadDisplayName(roadId) })
}

const deviationOf = ({ leaves, roads, rejoins }: Deviation): string => {
    const steps = [
        turningOf('leave', leaves),
        roads.length > 0 && t('ways:take', { roads: roads.map(unbroken).join(', ') }),
        rejoins !== null && turningOf('rejoin', rejoins),
    ]
    return `${steps.filter((step) => step !== false).join(', ')}.`
}

/** How the way differs from the usual route, and what its time and verdict leave out. */
export const explanationOf = ({ option }: ComparedWay, avoided: readonly RouteReport[]): string[] => {
    if (option === undefined || option.through.length === 0) return []
    const diversions = [...new Set(avoided.flatMap(({ item }) => item.diversion ?? []))]
    return [
        ...option.deviations.map(deviationOf),
        option.offMotorwayM >= MIN_OFF_MOTORWAY_M &&
            t('ways:offMotorway', { distance: formatDistance(option.offMotorwayM) }),
        avoided.length > 0 && t('ways:divertedTraffic'),
        diversions.length > 0 && t('ways:diversion', { diversions: diversions.join(', ') }),
    ].filter((sentence) => sentence !== false)
}
