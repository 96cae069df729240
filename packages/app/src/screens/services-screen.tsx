import { useNavigation } from '@react-navigation/native'
import SquareParking from 'lucide-react-native/icons/square-parking'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ScopeButton } from '../components/services/scope-button'
import { ServiceList } from '../components/services/service-list'
import { useServiceListing } from '../components/services/use-service-listing'
import { RefreshButton } from '../components/status/refresh-button'
import { EmptyState } from '../components/ui/empty-state'
import { Page } from '../components/ui/page'
import { Box } from '../components/ui/primitives'
import { ScrollBody } from '../components/ui/scroll-body'
import { SegmentedControl } from '../components/ui/segmented-control'
import { useSavedRoute } from '../stores/saved-routes'
import { useSettings } from '../stores/settings'

const KINDS = ['parking', 'charging'] as const

export const ServicesScreen = (): ReactElement => {
    const { t } = useTranslation(['services', 'navigation'])
    const navigation = useNavigation()
    const [section, setSection] = useState<(typeof KINDS)[number]>('parking')
    const { servicesRoadId, servicesRouteId } = useSettings()
    const route = useSavedRoute(servicesRouteId ?? undefined)
    const listing = useServiceListing(section, route, servicesRoadId)
    const { refreshing, refresh } = listing.resource
    const scope = route?.id ?? servicesRoadId
    return (
        <Page
            isTab
            title={t('navigation:services')}
            actions={scope !== null && <RefreshButton refreshing={refreshing} refresh={refresh} />}
        >
            <Box paddingHorizontal="l" paddingTop="m" paddingBottom="xs" gap="s">
                <ScopeButton
                    route={route}
                    roadId={servicesRoadId}
                    onPress={() => navigation.navigate('ServiceScope')}
                />
                <SegmentedControl
                    label={t('kind')}
                    options={KINDS.map((value) => ({ value, label: t(value) }))}
                    value={section}
                    onChange={setSection}
                />
            </Box>
            {scope === null ? (
                <ScrollBody>
                    <EmptyState icon={SquareParking} title={t('nothingChosen')} hint={t('chooseHint')} />
                </ScrollBody>
            ) : (
                <ServiceList key={`${scope} ${section}`} section={section} {...listing} />
            )}
        </Page>
    )
}
