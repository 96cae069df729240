import { Platform } from 'react-native'

import { RequestFailure } from './request-failure'

/** Empty in the web build, which the backend serves itself. Only a development build may speak plain http. */
export const backendAddress = (): string => {
    if (Platform.OS === 'web' && !__DEV__) return ''
    const address = String(process.env.EXPO_PUBLIC_API_URL ?? '').trim()
    const allowed = __DEV__ ? /^https?:\/\/[^/]/i : /^https:\/\/[^/]/i
    if (!allowed.test(address)) throw new RequestFailure('insecure-address')
    return address.replace(/\/+$/, '')
}
