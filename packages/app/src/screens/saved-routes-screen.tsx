import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import Route from 'lucide-react-native/icons/route'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ROUTE_ACTIONS, type RouteAction } from '../components/saved-routes/route-actions'
import { type DialogAction, RouteDialog } from '../components/saved-routes/route-dialog'
import { RouteListStatus } from '../components/saved-routes/route-list-status'
import { SavedRouteRow } from '../components/saved-routes/saved-route-row'
import { useSelfChecks } from '../components/saved-routes/use-self-checks'
import { nextTripOf } from '../components/saved-routes/usual-trips'
import { RefreshButton } from '../components/status/refresh-button'
import { Button } from '../components/ui/button'
import { EmptyState } from '../components/ui/empty-state'
import { Page } from '../components/ui/page'
import { PullList } from '../components/ui/pull-list'
import { ScrollBody } from '../components/ui/scroll-body'
import { backendNow } from '../lib/backend-clock'
import type { SavedRoute } from '../lib/saved-route'
import { tripOn } from '../lib/trip'
import { useSavedRoutes } from '../stores/saved-routes'
import { useSettings } from '../stores/settings'

export const SavedRoutesScreen = (): ReactElement => {
    const { t } = useTranslation(['savedRoutes', 'navigation'])
    const navigation = useNavigation()
    const { routes, readFailed, unreadableCount } = useSavedRoutes()
    const { refreshing, refresh, onViewableItemsChanged } = useSelfChecks(routes)
    const [question, setQuestion] = useState<{ route: SavedRoute; action: DialogAction }>()

    const act = (route: SavedRoute, action: RouteAction): void => {
        if (action !== 'open' && action !== 'edit') return setQuestion({ route, action })
        setQuestion(undefined)
        const { vehicle } = useSettings.getState()
        const trip = action === 'open' ? nextTripOf(route, vehicle, backendNow()) : tripOn(route, vehicle)
        navigation.navigate(action === 'open' ? 'RouteResult' : 'RouteEditor', { trip, savedRouteId: route.id })
    }
    const isEmpty = routes.length === 0 && !readFailed && unreadableCount === 0
    return (
        <Page
            isTab
            title={t('navigation:routeCheck')}
            actions={
                routes.length > 0 && (
                    <RefreshButton label={t('checkInView')} refreshing={refreshing} refresh={refresh} />
                )
            }
            footer={<Button icon={Plus} label={t('newRoute')} onPress={() => navigation.navigate('RouteEditor')} />}
        >
            {isEmpty ? (
                <ScrollBody>
                    <EmptyState icon={Route} title={t('empty')} hint={t('emptyHint')} />
                </ScrollBody>
            ) : (
                <PullList
                    busy={refreshing}
                    refresh={refresh}
                    data={routes}
                    keyExtractor={({ id }) => id}
                    // The key keeps a reused cell from inheriting another route's swipe.
                    renderItem={({ item }) => <SavedRouteRow key={item.id} route={item} onAction={act} />}
                    onViewableItemsChanged={onViewableItemsChanged}
                    ListHeaderComponent={<RouteListStatus />}
                />
            )}
            {question !== undefined && (
                <RouteDialog
                    {...question}
                    offered={ROUTE_ACTIONS}
                    onAction={(action) => act(question.route, action)}
                    onClose={() => setQuestion(undefined)}
                />
            )}
        </Page>
    )
}
