import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { type ReactElement, useRef, useState } from 'react'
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

interface SavedRouteRowProps {
    route: SavedRoute
    onAction: (route: SavedRoute, action: RouteAction) => void
}

export const SavedRouteRow = ({ route, onAction }: SavedRouteRowProps): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const swipeable = useRef<SwipeableMethods>(null)
    const [revealed, setRevealed] = useState(false)

    const act = (action: RouteAction): void => {
        swipeable.current?.close()
        onAction(route, action)
    }
    return (
        <Swipeable
            ref={swipeable}
            overshootRight={false}
            rightThreshold={sizes.touch}
            onSwipeableOpenStartDrag={() => setRevealed(true)}
            onSwipeableClose={() => setRevealed(false)}
            renderRightActions={() => <SwipeActions revealed={revealed} onAction={act} />}
        >
            <Box testID="saved-route" backgroundColor="page" borderBottomWidth={sizes.hairline} borderColor="hairline">
                <Tappable
                    // With a mouse, the end of a swipe is a press too.
                    onPress={() => !revealed && onAction(route, 'open')}
                    accessibilityActions={ROUTE_ACTIONS.map((name) => ({ name, label: t(name) }))}
                    onAccessibilityAction={({ nativeEvent }) => onAction(route, nativeEvent.actionName as RouteAction)}
                    flexDirection="row"
                    gap="m"
                    paddingHorizontal="l"
                    paddingVertical="m"
                >
                    <RouteSummary route={route} />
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
