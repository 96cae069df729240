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

export const launcher: AppLauncher = {
    inspectDevice: async () => {
        const [google, waze] = await Promise.all([
            presenceOf(platform === 'ios' ? 'comgooglemaps://' : 'google.navigation:q=0,0'),
            presenceOf('waze://'),
        ])
        // Apple Maps reports as present even after it was deleted.
        const apple = platform === 'android' ? 'missing' : 'unknown'
        const geo = platform === 'android' ? 'unknown' : 'missing'
        return { platform, osVersion: String(Platform.Version), presence: { google, waze, apple, geo } }
    },
    open: (url) => openURL(url),
}
