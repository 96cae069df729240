import History from 'lucide-react-native/icons/history'
import Route from 'lucide-react-native/icons/route'
import type { ReactElement } from 'react'

import { useEarlierStart } from '../../hooks/use-earlier-start'
import type { SavedRoute } from '../../lib/saved-route'
import { waysOf } from '../../lib/saved-ways'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'
import { verdictLook } from '../verdict/verdict-look'

import { checkOf } from './route-standing'
import { routeLine } from './route-words'
import { rowLines } from './row-lines'
import { useCheckedWays, useRoughNow } from './use-checked-ways'
import { usualTrips } from './usual-trips'

export const RouteSummary = ({ route }: { route: SavedRoute }): ReactElement => {
    const nowMs = useRoughNow()
    const ways = waysOf(route)
    const trips = usualTrips(ways, nowMs)
    const checked = useCheckedWays(ways)
    const { points } = trips[0]?.way ?? route
    const startsEarlier = useEarlierStart(points, checkOf(checked, trips[0])?.answer)
    const { verdict, headline, warning, changes, facts, error } = rowLines(checked, trips, nowMs, startsEarlier)
    return (
        <>
            {verdict === undefined ? (
                <Disc icon={headline === undefined ? Route : History} fill="recessed" ink="textSoft" muted />
            ) : (
                <Disc {...verdictLook(verdict)} />
            )}
            <Box flex={1}>
                <Text variant="heading" paddingRight="xxl">
                    {route.name}
                </Text>
                <Text variant="detail" paddingRight="xxl" paddingBottom="xs">
                    {routeLine(points)}
                </Text>
                {headline !== undefined && (
                    <Text
                        variant={verdict === undefined ? 'detail' : 'detailStrong'}
                        color={verdict === undefined ? 'textQuiet' : 'text'}
                        testID={`route-${verdict?.level ?? 'past'}`}
                    >
                        {headline}
                    </Text>
                )}
                {warning !== undefined && (
                    <Text variant="detailStrong" color="errorText">
                        {warning}
                    </Text>
                )}
                {changes.map((change) => (
                    <Text key={change} variant="detail" color="routeLine">
                        {change}
                    </Text>
                ))}
                <Text variant="detail" color="textQuiet">
                    {facts}
                </Text>
                {error !== undefined && (
                    <Text variant="detail" color="errorText">
                        {error}
                    </Text>
                )}
            </Box>
        </>
    )
}
