/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these factories above any import */
import './logged-errors'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, configure } from '@testing-library/react-native'
import { setUpTests } from 'react-native-reanimated'

import { backend } from './fake-backend'
import { network } from './fake-network'
import { restartStores } from './restartable-zustand'

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () => require('./fake-network').netInfo)
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))
// As Metro does: in the compiled copy, Babel does not recognise the gestures' worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
)
jest.mock('react-native-maps', () => {
    const { View } = require('react-native')
    return { __esModule: true, default: View, Marker: View, Polyline: View, PROVIDER_GOOGLE: 'google' }
})
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
// Jest does no hit testing, so the browser tests cover it.
jest.mock('../../src/components/ui/tap-shield', () => ({
    TapShield: () => null,
    noteTap: () => {},
    useShieldOnChange: () => {},
}))
jest.mock('../../src/lib/after-opening', () => ({ afterOpening: jest.fn(async () => {}) }))
jest.mock('zustand', () => require('./restartable-zustand').zustand)

// React records a stack for every element, and Jest would make it a hundred frames deep.
Error.stackTraceLimit = 10

setUpTests()
configure({ asyncUtilTimeout: 10_000 })

afterEach(() => act(async () => backend.hangUp()))

beforeEach(async () => {
    network.setOnline(true)
    backend.reset()
    await AsyncStorage.clear()
    await restartStores()
})
