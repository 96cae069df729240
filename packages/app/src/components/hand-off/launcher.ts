import { isRunningInExpoGo } from 'expo'
import { canOpenURL, openURL } from 'expo-linking'
import { Platform } from 'react-native'

import type { AppLauncher, Presence } from '../../lib/navigation-apps'

const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web'

// A browser says yes to every scheme, and Expo Go has not declared ours.
const presenceOf = async (url: string): Promise<Presence> => {
    if (platform === 'web' || isRunningInExpoGo()) return 'unknown'
    return canOpenURL(url).then(
        (opens) => (opens ? 'installed' : 'missing'),
        () => 'unknown'
    )
}

// On Android other apps answer Google's scheme too, so only a no means anything.
const presenceOfGoogleMaps = async (): Promise<Presence> => {
    if (platform === 'ios') return presenceOf('comgooglemaps://')
    return (await presenceOf('google.navigation:q=0,0')) === 'missing' ? 'missing' : 'unknown'
}

export const launcher: AppLauncher = {
    inspectDevice: async () => {
        const [google, waze] = await Promise.all([presenceOfGoogleMaps(), presenceOf('waze://')])
        // Apple Maps reports as present even after it was deleted.
        const apple = platform === 'android' ? 'missing' : 'unknown'
        const geo = platform === 'android' ? 'unknown' : 'missing'
        return { platform, osVersion: String(Platform.Version), presence: { google, waze, apple, geo } }
    },
    open: (url) => openURL(url),
}
