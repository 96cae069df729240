import type Geolocation from '@react-native-community/geolocation'
import { PermissionsAndroid, Platform, TurboModuleRegistry } from 'react-native'

export type GeolocationAccess = Pick<typeof Geolocation, 'getCurrentPosition'> | 'refused' | 'unavailable'

/** Approximate location is enough. Left to itself, the library would ask for precise location again on every use. */
const allowedOnAndroid = async (ask: boolean): Promise<boolean> => {
    const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
    const allowed = (): Promise<boolean> => PermissionsAndroid.check(ACCESS_COARSE_LOCATION)
    if (ask && !(await allowed())) {
        await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION])
    }
    return allowed()
}

export const openGeolocation = async (ask: boolean): Promise<GeolocationAccess> => {
    // Expo Go lacks the native side, and the library then throws as it loads.
    if (TurboModuleRegistry.get('RNCGeolocation') === null) return 'unavailable'
    if (Platform.OS === 'android' && !(await allowedOnAndroid(ask))) return 'refused'
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded only after the check above
    const { default: geolocation } = require('@react-native-community/geolocation') as { default: typeof Geolocation }
    geolocation.setRNConfiguration({
        skipPermissionRequests: Platform.OS === 'android' || !ask,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android',
    })
    return geolocation
}
