import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { useFonts } from 'expo-font'
import type { ReactElement } from 'react'
import { Platform, StatusBar } from 'react-native'

import { language } from './lib/language'
import { RootStack } from './navigation/root-stack'
import { Providers } from './providers'
import { fonts, theme } from './theme'

const { page, hairline, text } = theme.colors
const navigationTheme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: page, card: page, border: hairline, text },
}

if (Platform.OS === 'web') document.documentElement.lang = language

export const Root = (): ReactElement => {
    const [fontsLoaded, fontError] = useFonts({
        [fonts.regular]: IBMPlexSans_400Regular,
        [fonts.semibold]: IBMPlexSans_600SemiBold,
    })
    return (
        <Providers>
            <StatusBar barStyle="light-content" />
            {(fontsLoaded || fontError !== null) && (
                <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                    <RootStack />
                </NavigationContainer>
            )}
        </Providers>
    )
}
