import type { RoutePoint, Section } from '@motorway-traffic/shared'
import Clock from 'lucide-react-native/icons/clock'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '../../hooks/use-now'
import type { Resource } from '../../hooks/use-resource'
import { dataTimeOf, type SectionedAnswer, sectionsWith } from '../../lib/data-age'
import { formatMoment } from '../../lib/format'
import { currentPosition } from '../../lib/location'
import { useConnection } from '../../stores/connection'
import { IconButton } from '../ui/icon-button'
import { Box } from '../ui/primitives'
import { RetryCard } from '../ui/retry-card'

import { failureMessage } from './failure-message'
import { Notice } from './notice'
import { RefreshButton } from './refresh-button'
import { failedSectionsMessage } from './section-messages'
import { SourceLabel } from './source-label'

interface DataStatusProps {
    resource: Resource<SectionedAnswer> & { points?: RoutePoint[]; usedSavedPosition?: boolean }
    /** The sections on screen; all by default. */
    sections?: readonly Section[]
    /** Sets it off from the edges of a page whose rows run from edge to edge. */
    inset?: boolean
}

/** All that the user must know about the data below it, or nothing if that is live, fresh and whole. */
export const DataStatus = ({ resource, sections, inset = false }: DataStatusProps): ReactElement | null => {
    const { t } = useTranslation(['status', 'common'])
    const nowMs = useNow()
    const offline = useConnection((connection) => connection.offline)
    const { data, failure, refreshing, refresh, points, usedSavedPosition = false } = resource
    const frame = { gap: 's', paddingHorizontal: inset ? 'l' : 'none', paddingVertical: inset ? 's' : 'none' } as const

    if (data === undefined) {
        return failure === undefined ? null : (
            <Box {...frame}>
                <RetryCard message={failureMessage(failure, points)} onRetry={refresh} busy={refreshing} />
            </Box>
        )
    }

    const sectionError = failedSectionsMessage(data, sections, nowMs)
    const stale = sectionsWith('stale', data, sections)
    const isOld = resource.isOld || stale.length > 0
    if (!isOld && sectionError === undefined && !usedSavedPosition && data.source === 'live') return null

    const whyOld = (): string | undefined => {
        if (offline) return t('offline')
        if (refreshing) return t('updating')
        if (failure !== undefined) return failureMessage(failure, points)
        return stale.length > 0 ? t('feedLate') : undefined
    }
    const dataTime = dataTimeOf(data, resource.isOld ? sections : stale)
    const locate = (): void => void currentPosition(true).then(refresh)
    return (
        <Box {...frame}>
            <SourceLabel source={data.source} />
            {isOld && (
                <Notice
                    icon={Clock}
                    title={t('dataFrom', { time: formatMoment(dataTime, nowMs) })}
                    detail={whyOld()}
                    action={<RefreshButton label={t('common:retry')} refreshing={refreshing} refresh={refresh} />}
                />
            )}
            {sectionError !== undefined && <RetryCard message={sectionError} onRetry={refresh} busy={refreshing} />}
            {usedSavedPosition && (
                <Notice
                    icon={LocateOff}
                    title={t('savedPosition')}
                    action={<IconButton icon={LocateFixed} label={t('locate')} onPress={locate} />}
                />
            )}
        </Box>
    )
}
