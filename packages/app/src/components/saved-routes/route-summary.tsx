import History from 'lucide-react-native/icons/history'
import Route from 'lucide-react-native/icons/route'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '../../hooks/use-now'
import type { SavedRoute } from '../../lib/saved-route'
import { useLastCheck } from '../../stores/last-checks'
import { failureMessage } from '../status/failure-message'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'
import { verdictLook } from '../verdict/verdict-look'

import { lastCheckLines } from './last-check-lines'
import { routeLine } from './route-words'
import type { CheckProgress } from './use-route-refresh'

export const RouteSummary = ({ route, progress }: { route: SavedRoute; progress: CheckProgress }): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const nowMs = useNow()
    const check = useLastCheck(route)
    const lines = check && lastCheckLines(check, nowMs)
    const failed = typeof progress === 'object' && (check === undefined || Date.parse(check.now) < progress.atMs)
    return (
        <>
            {check !== undefined && lines?.isPresent === true ? (
                <Disc {...verdictLook(check.verdict)} />
            ) : (
                <Disc icon={check === undefined ? Route : History} fill="recessed" ink="textSoft" muted />
            )}
            <Box flex={1}>
                <Text variant="heading" paddingRight="xxl">
                    {route.name}
                </Text>
                <Text variant="detail">{routeLine(route.points)}</Text>
                <Box paddingTop="xs">
                    {lines !== undefined && (
                        <Text
                            variant={lines.isPresent ? 'detailStrong' : 'detail'}
                            color={lines.isPresent ? 'text' : 'textQuiet'}
                        >
                            {lines.verdict}
                        </Text>
                    )}
                    <Text variant="detail" color="textQuiet">
                        {progress === 'checking' ? t('checking') : (lines?.age ?? t('notChecked'))}
                    </Text>
                    {failed && (
                        <Text variant="detail" color="errorText">
                            {failureMessage(progress.failure, route.points)}
                        </Text>
                    )}
                </Box>
            </Box>
        </>
    )
}
