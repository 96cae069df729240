import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Resource } from '../../hooks/use-resource'
import type { SectionedAnswer } from '../../lib/data-age'
import { SECTION_LOOKS } from '../roads/section-looks'
import { ResourceList } from '../status/resource-list'
import { EmptyState } from '../ui/empty-state'

import { ServiceRow } from './service-row'
import type { ServiceEntry } from './service-words'

export interface ServiceListing {
    resource: Resource<SectionedAnswer>
    rows: { entry: ServiceEntry; lead?: string; note?: string }[]
}

export const ServiceList = ({
    section,
    resource,
    rows,
}: ServiceListing & Pick<ServiceEntry, 'section'>): ReactElement => {
    const { t } = useTranslation('services')
    const navigation = useNavigation()
    const open = (entry: ServiceEntry): void =>
        entry.section === 'parking'
            ? navigation.navigate('RestAreaDetail', { area: entry.item })
            : navigation.navigate('ChargingDetail', { station: entry.item })
    const hasLiveCounts = rows.some(({ entry }) => entry.section === 'parking' && entry.item.liveTruckFree !== null)
    return (
        <ResourceList
            resource={resource}
            sections={[section]}
            data={rows}
            // A route that comes back the same way passes a site twice.
            keyExtractor={({ entry, lead }) => `${entry.item.id} ${lead ?? ''}`}
            renderItem={({ item }) => (
                <ServiceRow {...item} hasLiveCounts={hasLiveCounts} onPress={() => open(item.entry)} />
            )}
            empty={
                <EmptyState icon={SECTION_LOOKS[section].icon} title={t(`empty.${section}`)} hint={t('emptyHint')} />
            }
        />
    )
}
