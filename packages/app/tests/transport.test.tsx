import NetInfo from '@react-native-community/netinfo'

import { searchPlaces } from '../src/api/places'

import { backend } from './support/fake-backend'
import { renderApp } from './support/render-app'

const searchIn = async (build: string, address: string | undefined) => {
    backend.on('/places', () => ({ items: [] }))
    jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', build === 'development')
    jest.replaceProperty(process.env, 'EXPO_PUBLIC_API_URL', address)
    return searchPlaces('Köln')
}

afterEach(() => jest.restoreAllMocks())

test.each([undefined, '', 'http://backend.test', 'backend.test', 'https://'])(
    'a release build sends nothing to the address %p',
    async (address) => {
        await expect(searchIn('release', address)).rejects.toMatchObject({ reason: 'insecure-address' })
        expect(backend.requestsTo('/places')).toEqual([])
    }
)

test.each([
    ['release', ' https://backend.test/ '],
    ['development', 'http://backend.test:8787'],
])('a %s build calls %p', async (build, address) => {
    await expect(searchIn(build, address)).resolves.toMatchObject({ items: [] })
})

test('NetInfo’s own probe of another host is off', async () => {
    await renderApp()
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false)
})
