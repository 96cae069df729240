import { Platform } from 'react-native'

import { RequestFailure } from './request-failure'

const isServedByBackend = (): boolean => Platform.OS === 'web' && !__DEV__

/** Empty in the web build, which the backend serves itself. */
export const backendAddress = (): string =>
    isServedByBackend()
        ? ''
        : String(process.env.EXPO_PUBLIC_API_URL ?? '')
              .trim()
              .replace(/\/+$/, '')

/** Only a development build may speak plain http. */
export const refuseInsecureAddress = (): void => {
    const allowed = __DEV__ ? /^https?:\/\/./i : /^https:\/\/./i
    if (!isServedByBackend() && !allowed.test(backendAddress())) throw new RequestFailure('insecure-address')
}
