import type { ParkingArea } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { parkingCall } from '../../api/roads'
import { useNow } from '../../hooks/use-now'
import { useResource } from '../../hooks/use-resource'
import { formatMoment, joinFacts } from '../../lib/format'

import { FigureCard } from './figure-card'
import { liveCountOf } from './service-words'

/** Once the count that it was opened with is old, it looks for a newer one. */
export const LiveSpaces = ({ area }: { area: ParkingArea }): ReactElement => {
    const { t } = useTranslation('services')
    const nowMs = useNow()
    const { data } = useResource(parkingCall(area.roadId), liveCountOf(area, nowMs)?.isStale === true)
    const timeOf = ({ liveUpdatedAt }: ParkingArea): number => Date.parse(liveUpdatedAt ?? '')
    const newer = data?.items.find((listed) => listed.id === area.id && timeOf(listed) > timeOf(area))
    const live = liveCountOf(newer ?? area, nowMs)
    const card = { label: t('liveFree'), missing: t('noLiveData') }
    if (live === undefined) return <FigureCard {...card} figure={null} />

    const time = formatMoment(live.updatedAt, nowMs)
    const currentColor = live.free === 0 ? 'errorText' : 'free'
    return (
        <FigureCard
            {...card}
            figure={live.free}
            color={live.isStale ? 'textQuiet' : currentColor}
            note={joinFacts(live.free === 0 && t('full'), t(live.isStale ? 'outdated' : 'updated', { time }))}
        />
    )
}
