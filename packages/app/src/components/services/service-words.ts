import {
    type ChargingStation,
    type FeedEntry,
    isLiveCountStale,
    type ParkingArea,
    roadDisplayName,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatNumber, joinFacts } from '../../lib/format'

export type ServiceEntry = Extract<FeedEntry, { section: 'parking' | 'charging' }>

/** "towards Bremen", or where the operator names no direction, "near Oyten". */
export const siteText = (site: ServiceEntry['item']): string => {
    if (site.direction !== '') return t('services:towards', { town: site.direction })
    return 'nearTown' in site && site.nearTown !== null ? t('services:near', { town: site.nearTown }) : ''
}

export const whereabouts = (site: ServiceEntry['item']): string =>
    `${roadDisplayName(site.roadId)} ${siteText(site)}`.trim()

const restAreaFacts = ({ truckSpaces, facilities }: ParkingArea): string =>
    joinFacts(
        truckSpaces !== null && t('services:truckSpaces', { count: truckSpaces }),
        facilities.includes('fuel') && t('services:facility.fuel'),
        (facilities.includes('toilets') || facilities.includes('accessible-toilets')) && t('services:facility.toilets')
    )

const chargerFacts = ({ connectors }: ChargingStation): string => {
    const powers = connectors.flatMap(({ powerKw }) => powerKw ?? [])
    return joinFacts(
        powers.length > 0 && t('services:topPower', { power: formatNumber(Math.max(...powers)) }),
        [...new Set(connectors.map(({ plugType }) => plugType.replaceAll(' ', '\u00A0')))].join(', ')
    )
}

export const keyFacts = (entry: ServiceEntry): string =>
    entry.section === 'parking' ? restAreaFacts(entry.item) : chargerFacts(entry.item)

interface LiveCount {
    free: number
    updatedAt: string
    isStale: boolean
}

/** Undefined without live data. A count whose time is unknown is none. */
export const liveCountOf = ({ liveTruckFree, liveUpdatedAt }: ParkingArea, nowMs: number): LiveCount | undefined =>
    liveTruckFree === null || liveUpdatedAt === null
        ? undefined
        : { free: liveTruckFree, updatedAt: liveUpdatedAt, isStale: isLiveCountStale(liveUpdatedAt, nowMs) }
