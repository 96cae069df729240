import { isOnOurWay, isReportEntry } from '@motorway-traffic/shared'
import { useTranslation } from 'react-i18next'

import { chargingCall, parkingCall } from '../../api/roads'
import { useResource } from '../../hooks/use-resource'
import { useRouteCheck } from '../../hooks/use-route-check'
import { formatKilometres } from '../../lib/format'
import type { SavedRoute } from '../../lib/saved-route'
import { tripOn } from '../../lib/trip'
import { useSettings } from '../../stores/settings'

import type { ServiceListing } from './service-list'
import type { ServiceEntry } from './service-words'

/** Along the route if there is one, in driving order and on its side of the road; or else on the motorway. */
export const useServiceListing = (
    section: ServiceEntry['section'],
    route: SavedRoute | undefined,
    roadId: string | null
): ServiceListing => {
    const { t } = useTranslation('services')
    const onRoad = route === undefined && roadId !== null
    const parking = useResource(parkingCall(roadId ?? ''), onRoad && section === 'parking')
    const charging = useResource(chargingCall(roadId ?? ''), onRoad && section === 'charging')
    const vehicle = useSettings((settings) => settings.vehicle)
    const check = useRouteCheck(tripOn({ points: [], through: [], ...route }, vehicle), {
        enabled: route !== undefined,
    })

    if (route !== undefined) {
        const rows = (check.data?.items ?? []).flatMap((entry) => {
            if (isReportEntry(entry) || entry.section !== section || !isOnOurWay(entry)) return []
            const lead = t('atKm', { km: formatKilometres(entry.alongM) })
            return { entry, lead, note: entry.directionUnknown ? t('sideUnknown') : undefined }
        })
        return { resource: check, rows }
    }
    return section === 'parking'
        ? { resource: parking, rows: (parking.data?.items ?? []).map((item) => ({ entry: { section, item } })) }
        : { resource: charging, rows: (charging.data?.items ?? []).map((item) => ({ entry: { section, item } })) }
}
