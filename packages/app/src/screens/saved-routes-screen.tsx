import { useNavigation } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import Plus from 'lucide-react-native/icons/plus'
import Route from 'lucide-react-native/icons/route'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RouteAction } from '../components/saved-routes/route-actions'
import { RouteDialog, type RouteQuestion } from '../components/saved-routes/route-dialog'
import { RouteListStatus } from '../components/saved-routes/route-list-status'
import { SavedRouteRow } from '../components/saved-routes/saved-route-row'
import { useRouteRefresh } from '../components/saved-routes/use-route-refresh'
import { RefreshButton } from '../components/status/refresh-button'
import { Button } from '../components/ui/button'
import { EmptyState } from '../components/ui/empty-state'
import { Page } from '../components/ui/page'
import { PullList } from '../components/ui/pull-list'
import { ScrollBody } from '../components/ui/scroll-body'
import type { SavedRoute } from '../lib/saved-route'
import { tripOn } from '../lib/trip'
import { useSavedRoutes } from '../stores/saved-routes'
import { useSettings } from '../stores/settings'

export const SavedRoutesScreen = (): ReactElement => {
    const { t } = useTranslation(['savedRoutes', 'navigation'])
    const navigation = useNavigation()
    const { routes, readFailed, unreadableCount } = useSavedRoutes()
    const { progress, refreshing, check } = useRouteRefresh()
    const [question, setQuestion] = useState<RouteQuestion>()
    const list = useRef<FlashListRef<SavedRoute>>(null)

    const checkInView = (): void => {
        const inView = list.current?.computeVisibleIndices()
        if (inView !== undefined) check(routes.slice(inView.startIndex, inView.endIndex + 1))
    }
    const act = (route: SavedRoute, action: RouteAction): void => {
        const leaves = action === 'open' || action === 'edit'
        setQuestion(leaves ? undefined : { route, action })
        const params = { trip: tripOn(route, useSettings.getState().vehicle), savedRouteId: route.id }
        if (leaves) navigation.navigate(action === 'open' ? 'RouteResult' : 'RouteEditor', params)
    }
    const isEmpty = routes.length === 0 && !readFailed && unreadableCount === 0
    return (
        <Page
            isTab
            title={t('navigation:routeCheck')}
            actions={
                routes.length > 0 && (
                    <RefreshButton label={t('checkInView')} refreshing={refreshing} refresh={checkInView} />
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
                    ref={list}
                    busy={refreshing}
                    refresh={checkInView}
                    data={routes}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => (
                        <SavedRouteRow
                            route={item}
                            progress={progress[item.id]}
                            onAction={(action) => act(item, action)}
                        />
                    )}
                    ListHeaderComponent={<RouteListStatus />}
                />
            )}
            {question !== undefined && (
                <RouteDialog
                    {...question}
                    onAction={(action) => act(question.route, action)}
                    onClose={() => setQuestion(undefined)}
                />
            )}
        </Page>
    )
}
