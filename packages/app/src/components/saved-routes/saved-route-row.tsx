import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import type { SavedRoute } from '../../lib/saved-route'
import { sizes, theme } from '../../theme'
import { IconButton } from '../ui/icon-button'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { ROUTE_ACTIONS, type RouteAction } from './route-actions'
import { RouteSummary } from './route-summary'
import { SwipeActions } from './swipe-actions'
import type { CheckProgress } from './use-route-refresh'

interface SavedRouteRowProps {
    route: SavedRoute
    progress: CheckProgress
    onAction: (action: RouteAction) => void
}

export const SavedRouteRow = ({ route, progress, onAction }: SavedRouteRowProps): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const swipeable = useRef<SwipeableMethods>(null)
    // The list reuses a row for other routes, which must not inherit its open actions.
    const [swipedId, setSwipedId] = useState<string>()
    useEffect(() => swipeable.current?.reset(), [route.id])
    const revealed = swipedId === route.id

    const act = (action: RouteAction): void => {
        swipeable.current?.close()
        onAction(action)
    }
    return (
        <Swipeable
            ref={swipeable}
            overshootRight={false}
            rightThreshold={sizes.touch}
            onSwipeableOpenStartDrag={() => setSwipedId(route.id)}
            onSwipeableClose={() => setSwipedId(undefined)}
            renderRightActions={() => <SwipeActions revealed={revealed} onAction={act} />}
        >
            <Box backgroundColor="page" borderBottomWidth={sizes.hairline} borderColor="hairline">
                <Tappable
                    // With a mouse, the end of a swipe is a press too.
                    onPress={() => !revealed && onAction('open')}
                    accessibilityActions={ROUTE_ACTIONS.map(({ name }) => ({ name, label: t(name) }))}
                    onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName as RouteAction)}
                    flexDirection="row"
                    gap="m"
                    paddingHorizontal="l"
                    paddingVertical="m"
                >
                    <RouteSummary route={route} progress={progress} />
                </Tappable>
                <IconButton
                    icon={EllipsisVertical}
                    label={t('options', { name: route.name })}
                    onPress={() => act('options')}
                    position="absolute"
                    top={0}
                    right={theme.spacing.xs}
                />
            </Box>
        </Swipeable>
    )
}
