import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Route from 'lucide-react-native/icons/route'
import Signpost from 'lucide-react-native/icons/signpost'
import SquareParking from 'lucide-react-native/icons/square-parking'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '../components/ui/primitives'
import { MoreScreen } from '../screens/more-screen'
import { MotorwaysScreen } from '../screens/motorways-screen'
import { SavedRoutesScreen } from '../screens/saved-routes-screen'
import { ServicesScreen } from '../screens/services-screen'
import { maxTextGrowth, sizes, theme } from '../theme'

import { ScreenGuard } from './screen-guard'
import type { TabParams } from './screen-params'

const { Navigator, Screen } = createBottomTabNavigator<TabParams>()

const tab = (title: string, Icon: LucideIcon): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({ focused }) => (
        <Text
            variant="caption"
            color={focused ? 'text' : 'textQuiet'}
            numberOfLines={1}
            maxFontSizeMultiplier={maxTextGrowth.underGlyph}
        >
            {title}
        </Text>
    ),
    tabBarIcon: ({ color }) => <Icon color={color} size={sizes.glyph.large} aria-hidden />,
})

export const Tabs = (): ReactElement => {
    const { t } = useTranslation('navigation')
    const { bottom } = useSafeAreaInsets()
    const { colors } = theme
    return (
        <Navigator
            screenLayout={({ children }) => <ScreenGuard isTab>{children}</ScreenGuard>}
            screenOptions={{
                headerShown: false,
                tabBarActiveTintColor: colors.text,
                tabBarInactiveTintColor: colors.textQuiet,
                tabBarStyle: { backgroundColor: colors.recessed, height: sizes.floatingButton + bottom },
                tabBarLabelPosition: 'below-icon',
            }}
        >
            <Screen name="SavedRoutes" component={SavedRoutesScreen} options={tab(t('routeCheckTab'), Route)} />
            <Screen name="Motorways" component={MotorwaysScreen} options={tab(t('motorways'), Signpost)} />
            <Screen name="Services" component={ServicesScreen} options={tab(t('services'), SquareParking)} />
            <Screen name="More" component={MoreScreen} options={tab(t('more'), Ellipsis)} />
        </Navigator>
    )
}
