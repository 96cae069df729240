import FileWarning from 'lucide-react-native/icons/file-exclamation-point'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useBackendClock } from '../../lib/backend-clock'
import { useConnection } from '../../stores/connection'
import { restoreRoutes, useSavedRoutes } from '../../stores/saved-routes'
import { Notice } from '../status/notice'
import { SourceLabel } from '../status/source-label'
import { Box } from '../ui/primitives'
import { RetryCard } from '../ui/retry-card'

export const RouteListStatus = (): ReactElement | null => {
    const { t } = useTranslation(['savedRoutes', 'status'])
    const { routes, readFailed, unreadableCount } = useSavedRoutes()
    const source = useBackendClock((clock) => clock.source) ?? 'live'
    const offline = useConnection((connection) => connection.offline)
    const labelsSource = routes.length > 0 && source !== 'live'
    if (!labelsSource && !offline && !readFailed && unreadableCount === 0) return null
    return (
        <Box gap="s" paddingHorizontal="l" paddingVertical="s">
            {labelsSource && <SourceLabel source={source} />}
            {offline && <Notice icon={WifiOff} title={t('status:offline')} />}
            {readFailed && <RetryCard message={t('readFailed')} onRetry={() => void restoreRoutes()} />}
            {unreadableCount > 0 && <Notice icon={FileWarning} title={t('unreadable', { count: unreadableCount })} />}
        </Box>
    )
}
