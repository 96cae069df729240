import { screen, waitFor } from '@testing-library/react-native'
import * as Linking from 'expo-linking'
import { Platform } from 'react-native'

import { HandOffButton } from '../src/components/hand-off/hand-off-button'
import { launcher } from '../src/components/hand-off/launcher'
import { NavigationAppChoice } from '../src/components/hand-off/navigation-app-choice'
import { currentPosition } from '../src/lib/location'
import { MY_LOCATION_ID } from '../src/lib/my-location'
import { changeSetting } from '../src/stores/settings'

import { press } from './support/actions'
import { deviceWith, recordHandOffs } from './support/recording-launcher'
import { renderPart } from './support/render-app'
import { restartStores } from './support/restartable-zustand'
import { pointsThrough } from './support/stored-trips'

jest.mock('../src/lib/location')
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }))

const { inspectDevice } = launcher
const points = pointsThrough('Köln', 'Hagen', 'Hannover', 'Berlin')

const handOff = async (button = <HandOffButton points={points} />) => {
    await renderPart(button)
    await press('Open in navigation app')
}

test('a scheme that may not be asked about is unknown, not missing', async () => {
    jest.mocked(Linking.canOpenURL).mockImplementation(
        async (url) => url.startsWith('waze') && Promise.reject(new Error())
    )
    const { platform, presence } = await inspectDevice()
    expect(platform).toBe(Platform.OS)
    expect(presence).toMatchObject({ google: 'missing', waze: 'unknown' })
})

test('the app that was chosen opens at once, also after a restart', async () => {
    const opened = recordHandOffs(deviceWith('26.0'))
    await renderPart(<NavigationAppChoice />)
    await press('Google Maps', 'radio')
    screen.unmount()
    await restartStores()

    await handOff()
    await waitFor(() => expect(opened).toEqual([expect.stringContaining('google.com')]))
    expect(screen.queryByText('Navigation app')).toBeNull()
})

test('a missing app is named, and the system app offered in its place', async () => {
    const opened = recordHandOffs(deviceWith('26.0', 'missing'))
    await changeSetting('preferredNavApp', 'waze')
    await handOff()
    await screen.findByText('Waze is not installed.')
    expect(opened).toEqual([])

    await press('Open in Apple Maps')
    await waitFor(() => expect(opened).toEqual([expect.stringContaining('maps.apple.com/directions')]))
})

test('Waze gets the legs one by one, and the next one is marked after a restart', async () => {
    const opened = recordHandOffs(deviceWith('android'))
    await changeSetting('preferredNavApp', 'waze')
    await handOff()
    await screen.findByText('Waze starts from where you are, not from Köln.')
    expect(screen.getByRole('button', { name: 'Whole route in Google Maps' })).toBeOnTheScreen()
    await press('Leg 1: Köln → Hagen')
    await waitFor(() => expect(screen.getByHintText('Next leg')).toHaveTextContent(/Leg 2/))
    expect(opened).toEqual(['waze://?ll=50.125000%2C7.625000&navigate=yes'])

    screen.unmount()
    await restartStores()
    await handOff()
    expect(await screen.findByHintText('Next leg')).toHaveTextContent('Leg 2: Hagen → Hannover')
})

test('an app that cannot be kept on the way round is said to lead back to the closure', async () => {
    const opened = recordHandOffs(deviceWith('18.3'))
    const detour = { status: 'found' as const, extraM: 7000, extraS: 300, via: [{ lat: 51, lon: 8, afterPoint: 0 }] }
    await handOff(<HandOffButton points={points.slice(0, 2)} detour={detour} />)
    await screen.findByText(/Apple Maps .* may lead back to the closure/)
    await press('Whole route in Google Maps')
    await waitFor(() => expect(opened[0]).toContain('waypoints=51.000000%2C8.000000'))
})

test('"My location" is sent as a fresh position', async () => {
    jest.mocked(currentPosition).mockResolvedValue({ status: 'found', position: { lat: 48, lon: 11 } })
    const opened = recordHandOffs(deviceWith('android'))
    await handOff(<HandOffButton points={[{ ...points[0]!, placeId: MY_LOCATION_ID }, points[1]!]} />)
    await waitFor(() => expect(opened[0]).toContain('origin=48.000000%2C11.000000'))
})

test('when nothing opens, the coordinates can be copied', async () => {
    recordHandOffs(deviceWith('android'), /./)
    await handOff(<HandOffButton to={{ lat: 50.5, lon: 7.25 }} />)
    await screen.findByText('Maps app could not be opened.')
    await press('Open in Google Maps')
    expect(await screen.findByText('50.500000,7.250000')).toHaveProp('selectable', true)
})
