import './i18n'

import { ThemeProvider } from '@shopify/restyle'
import type { ReactElement, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { theme } from './theme'

export const Providers = ({ children }: { children: ReactNode }): ReactElement => (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
        <SafeAreaProvider>
            <ThemeProvider theme={theme}>{children}</ThemeProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
)
