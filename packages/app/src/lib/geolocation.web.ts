import Geolocation from '@react-native-community/geolocation'

import type { GeolocationAccess } from './geolocation'

export const openGeolocation = async (ask: boolean): Promise<GeolocationAccess> => {
    if (!('geolocation' in navigator)) return 'unavailable'
    const allowed = ask || (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted'
    return allowed ? Geolocation : 'refused'
}
