import { FlashList } from '@shopify/flash-list'
import Route from 'lucide-react-native/icons/route'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useSavedRoutes } from '../../stores/saved-routes'
import { RouteListStatus } from '../saved-routes/route-list-status'
import { routeLine } from '../saved-routes/route-words'
import { EmptyState } from '../ui/empty-state'
import { ListRow } from '../ui/list-row'

export const RouteChoice = ({ onChoose }: { onChoose: (routeId: string) => void }): ReactElement => {
    const { t } = useTranslation(['services', 'savedRoutes'])
    const { routes, readFailed } = useSavedRoutes()
    return (
        <FlashList
            data={routes}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
                <ListRow title={item.name} detail={routeLine(item.points)} onPress={() => onChoose(item.id)} />
            )}
            ListHeaderComponent={<RouteListStatus />}
            ListEmptyComponent={
                readFailed ? null : <EmptyState icon={Route} title={t('savedRoutes:empty')} hint={t('noRoutes')} />
            }
        />
    )
}
