import Geolocation, { type GeolocationError, type GeolocationResponse } from '@react-native-community/geolocation'
import { PermissionsAndroid, Platform, TurboModuleRegistry } from 'react-native'

import { currentPosition, precisePosition } from '../src/lib/location'

jest.mock('@react-native-community/geolocation', () => ({
    __esModule: true,
    default: { setRNConfiguration: jest.fn(), getCurrentPosition: jest.fn() },
}))

/** A phone that has not been asked yet, and whose user gives `answer` when it is. */
const phoneAnswering = (answer: 'allow' | 'deny') => {
    const phone = { prompts: 0, allowed: false }
    const prompt = () => Object.assign(phone, { prompts: phone.prompts + 1, allowed: answer === 'allow' })
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({})
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => phone.allowed)
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async () => prompt() as never)
    jest.mocked(Geolocation.getCurrentPosition).mockImplementation((found, failed) => {
        const { skipPermissionRequests } = jest.mocked(Geolocation.setRNConfiguration).mock.lastCall![0]
        if (!skipPermissionRequests && !phone.allowed) prompt()
        if (phone.allowed) found({ coords: { latitude: 50, longitude: 8 } } as GeolocationResponse)
        else failed?.({ code: 1 } as GeolocationError)
    })
    return phone
}

afterEach(() => jest.restoreAllMocks())

test('without the native module, as in Expo Go, there is no position and no crash', async () => {
    expect(await currentPosition(true)).toEqual({ status: 'unavailable' })
})

test(`${Platform.OS} asks once, and then finds the position quietly`, async () => {
    const phone = phoneAnswering('allow')
    const found = { status: 'found', position: { lat: 50, lon: 8 } }
    expect([await currentPosition(true), await currentPosition(false)]).toEqual([found, found])
    expect(phone.prompts).toBe(1)
})

test('a refusal is told apart from a missing position', async () => {
    phoneAnswering('deny')
    expect(await currentPosition(true)).toEqual({ status: 'refused' })
})

test('nobody is prompted who did not ask for their location', async () => {
    const phone = phoneAnswering('allow')
    expect((await currentPosition(false)).status).not.toBe('found')
    expect(phone.prompts).toBe(0)
})

test.each([
    [{ heading: 271.6, speed: 30 }, 272],
    [{ heading: 0, speed: 0 }, undefined],
    [{ heading: -1, speed: 30 }, undefined],
    [{ heading: NaN, speed: null }, undefined],
])('%p gives the heading %p', async (motion, heading) => {
    phoneAnswering('allow')
    jest.mocked(Geolocation.getCurrentPosition).mockImplementation((found) =>
        found({ coords: { latitude: 50, longitude: 8, ...motion } } as GeolocationResponse)
    )
    expect(await precisePosition()).toEqual({ status: 'found', position: { lat: 50, lon: 8 }, heading })
})
