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

const handOff = async (button = <HandOffButton way={{ points, through: [] }} />) => {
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

test("on Android, an answer to Google's scheme does not prove that Google Maps is there", async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(true)
    expect((await inspectDevice()).presence.google).toBe(Platform.OS === 'android' ? 'unknown' : 'installed')
})

const direct = { points: points.slice(0, 2), through: [] }
const round = { ...direct, through: [{ lat: 51, lon: 8, afterPoint: 0 }] }

test('an app that takes no stops gets a way round by legs', async () => {
    const opened = recordHandOffs(deviceWith('18.3'))
    await handOff(<HandOffButton way={round} />)
    await screen.findByText(/do not stop there/)
    await press('Leg 1: Köln → Waypoint 1')
    await press('Leg 2: Waypoint 1 → Hagen')
    expect(opened).toEqual([
        expect.stringContaining('daddr=51.000000%2C8.000000'),
        'https://maps.apple.com/?daddr=50.125000%2C7.625000&dirflg=d',
    ])
})

test('a closed route is asked about first, and its way round offered', async () => {
    const opened = recordHandOffs(deviceWith('android'))
    const closure = { sentence: 'A 1 closed at Wuppertal', wayRound: { name: 'via A 3', take: () => round } }
    await handOff(<HandOffButton way={direct} closure={closure} />)
    await screen.findByText('A 1 closed at Wuppertal')
    expect(opened).toEqual([])

    await press('Open the way via A 3')
    await press('Open in navigation app')
    await press('Open it anyway')
    expect(opened.map((url) => new URL(url).searchParams.get('waypoints'))).toEqual(['51.000000,8.000000', null])
})

test('"My location" is left out as the start, and is a fresh position anywhere else', async () => {
    jest.mocked(currentPosition).mockResolvedValue({ status: 'found', position: { lat: 48, lon: 11 } })
    const opened = recordHandOffs(deviceWith('android'))
    const here = { ...points[0]!, placeId: MY_LOCATION_ID }
    await handOff(<HandOffButton way={{ points: [here, points[1]!, here], through: [] }} />)
    await waitFor(() => expect(opened[0]).toContain('?api=1&destination=48.000000%2C11.000000&waypoints='))
})

test('when nothing opens, the coordinates can be copied', async () => {
    recordHandOffs(deviceWith('android'), /./)
    await handOff(<HandOffButton to={{ lat: 50.5, lon: 7.25 }} />)
    await screen.findByText('Maps app could not be opened.')
    await press('Open in Google Maps')
    expect(await screen.findByText('50.500000,7.250000')).toHaveProp('selectable', true)
})
