import './i18n'

import type { ReactElement, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { TapShield } from './components/ui/tap-shield'
import { useDeviceState } from './hooks/use-device-state'
import { theme } from './theme'

export const Providers = ({ children }: { children: ReactNode }): ReactElement => {
    const restored = useDeviceState()
    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
            <SafeAreaProvider>{restored && children}</SafeAreaProvider>
            <TapShield />
        </GestureHandlerRootView>
    )
}
