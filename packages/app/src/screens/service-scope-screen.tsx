import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RoadList } from '../components/motorways/road-list'
import { RouteChoice } from '../components/services/route-choice'
import { Page } from '../components/ui/page'
import { Box } from '../components/ui/primitives'
import { SegmentedControl } from '../components/ui/segmented-control'
import type { StackScreen } from '../navigation/screen-params'
import { changeSetting } from '../stores/settings'

const SCOPES = ['motorway', 'alongRoute'] as const

export const ServiceScopeScreen = ({ navigation }: StackScreen<'ServiceScope'>): ReactElement => {
    const { t } = useTranslation('services')
    const [scope, setScope] = useState<(typeof SCOPES)[number]>('motorway')
    const chooseRoute = (routeId: string | null): void => {
        void changeSetting('servicesRouteId', routeId)
        navigation.goBack()
    }
    const chooseRoad = (roadId: string): void => {
        void changeSetting('servicesRoadId', roadId)
        chooseRoute(null)
    }
    return (
        <Page title={t('where')}>
            <Box paddingHorizontal="l" paddingTop="m">
                <SegmentedControl
                    label={t('where')}
                    options={SCOPES.map((value) => ({ value, label: t(value) }))}
                    value={scope}
                    onChange={setScope}
                />
            </Box>
            {scope === 'motorway' ? <RoadList onChoose={chooseRoad} /> : <RouteChoice onChoose={chooseRoute} />}
        </Page>
    )
}
