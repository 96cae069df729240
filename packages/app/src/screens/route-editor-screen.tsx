import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LeaveQuestion } from '../components/route-editor/leave-question'
import { createRouteDraft } from '../components/route-editor/route-draft'
import { RouteForm } from '../components/route-editor/route-form'
import { useFinishEditing } from '../components/route-editor/use-finish-editing'
import { useIsCramped } from '../components/route-editor/use-is-cramped'
import { Button } from '../components/ui/button'
import { Page } from '../components/ui/page'
import { Box } from '../components/ui/primitives'
import type { StackScreen } from '../navigation/screen-params'

export const RouteEditorScreen = (screen: StackScreen<'RouteEditor'>): ReactElement => {
    const { t } = useTranslation('routeEditor')
    const points = screen.route.params?.trip.points
    const [store] = useState(() => createRouteDraft(points))
    const { busy, finish } = useFinishEditing(store, screen)
    const isCramped = useIsCramped()

    // The result above this screen writes its changes back, such as a reversal.
    useEffect(() => {
        if (points !== undefined) store.getState().takeOver(points)
    }, [points, store])

    const checkButton = <Button label={t('check')} busy={busy} onPress={finish} />
    return (
        <Page title={t(points === undefined ? 'newRoute' : 'editRoute')} footer={isCramped ? undefined : checkButton}>
            <RouteForm store={store} onCheck={finish}>
                {isCramped && <Box paddingTop="l">{checkButton}</Box>}
            </RouteForm>
            <LeaveQuestion store={store} />
        </Page>
    )
}
