import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LeaveQuestion } from '../components/route-editor/leave-question'
import { createRouteDraft } from '../components/route-editor/route-draft'
import { RouteForm } from '../components/route-editor/route-form'
import { useFinishEditing } from '../components/route-editor/use-finish-editing'
import { useIsCramped } from '../components/route-editor/use-is-cramped'
import { Button } from '../components/ui/button'
import { Chip } from '../components/ui/chip'
import { ErrorText } from '../components/ui/error-text'
import { Page } from '../components/ui/page'
import { Box } from '../components/ui/primitives'
import type { StackScreen } from '../navigation/screen-params'
import { useSavedRoute } from '../stores/saved-routes'

export const RouteEditorScreen = ({ navigation, route: { params } }: StackScreen<'RouteEditor'>): ReactElement => {
    const { t } = useTranslation(['routeEditor', 'savedRoutes'])
    const [store] = useState(() => createRouteDraft(params?.trip.points))
    const [storeChange, setStoreChange] = useState(true)
    const savedRoute = useSavedRoute(params?.savedRouteId)
    const { status, finish } = useFinishEditing({ store, navigation, savedRoute, storeChange })
    const isCramped = useIsCramped()

    const actions = (
        <Box gap="xs">
            {savedRoute !== undefined && (
                <Chip label={t('storeChange')} active={storeChange} onPress={() => setStoreChange(!storeChange)} />
            )}
            {status === 'notStored' && <ErrorText>{t('savedRoutes:saveFailed')}</ErrorText>}
            <Button label={t('check')} busy={status === 'busy'} onPress={finish} />
        </Box>
    )
    return (
        <Page title={t(params === undefined ? 'newRoute' : 'editRoute')} footer={isCramped ? undefined : actions}>
            <RouteForm store={store} onCheck={finish}>
                {isCramped && <Box paddingTop="l">{actions}</Box>}
            </RouteForm>
            <LeaveQuestion store={store} />
        </Page>
    )
}
