import type { ParkingArea } from '@motorway-traffic/shared'
import { act, screen, waitFor } from '@testing-library/react-native'

import { changeSetting } from '../src/stores/settings'
import { theme } from '../src/theme'

import { backend } from './support/fake-backend'
import { network } from './support/fake-network'
import { storedUnder } from './support/faulty-storage'
import { renderApp, restartApp } from './support/render-app'
import { inMinutes, letPass, listingOf } from './support/stored-trips'

const SERVICES = ['Tabs', { screen: 'Services' }] as const

const areaWith = (liveTruckFree: number | null, change: Partial<ParkingArea> = {}): ParkingArea => ({
    ...{ id: 'p1', roadId: 'A4', name: 'Rur-Scholle', lat: 50, lon: 7, direction: 'Köln', facilities: [] },
    ...{ carSpaces: 20, truckSpaces: 40, liveTruckFree, liveUpdatedAt: liveTruckFree === null ? null : inMinutes(0) },
    ...change,
})

const listThenWait = async (free: number | null, minutes: number) => {
    backend.on('/parking', () => listingOf([areaWith(free)]))
    await changeSetting('lastRoadId', 'A4')
    await renderApp(...SERVICES)
    await waitFor(async () => expect(await storedUnder('cache:answer')).not.toEqual({}))
    backend.on('/parking', () => listingOf([areaWith(0)]))
    letPass(minutes)
    await restartApp(...SERVICES)
}

test('a list is kept for 24 hours', async () => {
    await listThenWait(null, 23 * 60)
    await screen.findByText('no live data')
    expect(backend.requestsTo('/parking')).toHaveLength(1)
    letPass(61)
    await screen.findByText('full')
})

test('a stale count is renewed behind the cached list', async () => {
    await listThenWait(12, 16)
    await screen.findByText('full')
})

test('a count goes grey on an open detail, and a newer one takes its place', async () => {
    await renderApp('RestAreaDetail', { area: areaWith(12) })
    expect(await screen.findByText('12')).toHaveStyle({ color: theme.colors.free })
    act(() => network.setOnline(false))
    letPass(16)
    expect(screen.getByText('12')).toHaveStyle({ color: theme.colors.textQuiet })

    backend.on('/parking', () => listingOf([areaWith(7)]))
    act(() => network.setOnline(true))
    expect(await screen.findByText('7')).toHaveStyle({ color: theme.colors.free })
})

test('0 truck spaces is a figure, an unknown count is not, and an unknown facility is kept', async () => {
    const area = areaWith(null, { carSpaces: null, truckSpaces: 0, facilities: ['Autobahnkirche', 'fuel'] })
    await renderApp('RestAreaDetail', { area })
    for (const text of ['0', 'not reported', 'no live data', 'Fuel', 'Autobahnkirche']) await screen.findByText(text)
})
