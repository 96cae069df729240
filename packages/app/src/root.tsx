import './i18n'

import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import { ThemeProvider } from '@shopify/restyle'
import { useFonts } from 'expo-font'
import type { ReactElement } from 'react'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { RootStack } from './navigation/root-stack'
import { fonts, theme } from './theme'

export const Root = (): ReactElement => {
    const [fontsLoaded, fontError] = useFonts({
        [fonts.regular]: IBMPlexSans_400Regular,
        [fonts.semibold]: IBMPlexSans_600SemiBold,
    })
    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
            <StatusBar barStyle="light-content" />
            <SafeAreaProvider>
                <ThemeProvider theme={theme}>{(fontsLoaded || fontError !== null) && <RootStack />}</ThemeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}
