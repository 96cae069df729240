import { DAY_MS, MINUTE_MS, type Verdict } from '@motorway-traffic/shared'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { afterOpening } from '../../lib/after-opening'
import type { SavedRoute } from '../../lib/saved-route'
import { waysOf } from '../../lib/saved-ways'
import { type Trip, wayKey } from '../../lib/trip'
import { useSavedRoute } from '../../stores/saved-routes'
import { sizes } from '../../theme'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'
import { verdictLook } from '../verdict/verdict-look'
import { verdictHeadline } from '../verdict/verdict-sentence'

import { checkFirst } from './check-queue'
import { checkOf, firstClosedTrip, judgeClosures } from './route-standing'
import { aboutTrip, tripTime } from './route-words'
import { useCheckedWays, useRoughNow } from './use-checked-ways'
import { asTrip, type UsualTrip, usualTrips } from './usual-trips'

const WEEK_MS = 7 * DAY_MS

interface UsualTripChoiceProps {
    trip: Trip
    savedRouteId: string | undefined
    onChoose: (trip: Trip) => void
}

const needsMark = ({ level, closeCall }: Verdict): boolean =>
    level === 'closed' || level === 'unknown' || closeCall !== null

const WeekOfTrips = ({ route, trip, onChoose }: UsualTripChoiceProps & { route: SavedRoute }): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const nowMs = useRoughNow()
    const ways = waysOf(route)
    const checked = useCheckedWays(ways)
    const trips = usualTrips(ways, nowMs)
    const closed = firstClosedTrip(checked, trips, nowMs)?.trip
    const week = trips.filter((usual) => usual.departMs < nowMs + WEEK_MS && usual !== closed)
    const offered = (closed === undefined ? week : [closed, ...week]).map((usual) => {
        const check = checkOf(checked, usual)
        return { usual, verdict: check && judgeClosures(check, usual, nowMs).verdict }
    })

    const checkWays = useEffectEvent(() => checkFirst(ways, trip.vehicle))
    const round = Math.floor(nowMs / MINUTE_MS)
    useEffect(() => void afterOpening().then(checkWays), [route.updatedAt, trip.vehicle, round])

    const shownMs = Math.max(nowMs, trip.departAt === null ? nowMs : Date.parse(trip.departAt))
    const isShown = ({ way, departMs }: UsualTrip): boolean =>
        wayKey(way) === wayKey(trip) && Math.max(nowMs, departMs) === shownMs
    const wordsFor = (verdict: Verdict | undefined, { departMs }: UsualTrip): string => {
        if (verdict === undefined) return t('notChecked')
        return needsMark(verdict) ? verdictHeadline(verdict, departMs) : t('noClosureAnnounced')
    }
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Box role="radiogroup" aria-label={t('usualTrips')} flexDirection="row" gap="s">
                {offered.map(({ usual, verdict }) => (
                    <Tappable
                        key={`${usual.way.id} ${usual.departMs}`}
                        role="radio"
                        aria-checked={isShown(usual)}
                        aria-label={aboutTrip(usual, wordsFor(verdict, usual), nowMs)}
                        onPress={() => onChoose(asTrip(usual, trip.vehicle, nowMs))}
                        flexDirection="row"
                        alignItems="center"
                        gap="s"
                        paddingHorizontal="s"
                        borderRadius="input"
                        borderWidth={sizes.hairline}
                        borderColor={isShown(usual) ? 'text' : 'outline'}
                        backgroundColor={isShown(usual) ? 'hairline' : 'none'}
                    >
                        {verdict !== undefined && needsMark(verdict) && <Disc {...verdictLook(verdict)} size="small" />}
                        <Box>
                            <Text variant="captionStrong">{tripTime(usual, nowMs)}</Text>
                            <Text variant="caption" color="textSoft">
                                {verdict === undefined ? t('notChecked') : t(`direction.${usual.way.direction}`)}
                            </Text>
                        </Box>
                    </Tappable>
                ))}
            </Box>
        </ScrollView>
    )
}

/** The coming week's usual trips of a saved route. The first closed one leads, or it would be scrolled out of sight. */
export const UsualTripChoice = (props: UsualTripChoiceProps): ReactElement | null => {
    const route = useSavedRoute(props.savedRouteId)
    return route === undefined || route.usualTimes === null ? null : <WeekOfTrips {...props} route={route} />
}
