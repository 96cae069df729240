import type { ParkingArea } from '@motorway-traffic/shared'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { changeSetting } from '../src/stores/settings'
import { theme } from '../src/theme'

import { untilCached } from './support/actions'
import { backend } from './support/fake-backend'
import { network } from './support/fake-network'
import { renderApp, restartApp } from './support/render-app'
import { areaWith, letPass, listingOf } from './support/stored-trips'

const SERVICES = ['Tabs', { screen: 'Services' }] as const

const listThenWait = async (area: ParkingArea, minutes: number) => {
    backend.on('/parking', () => listingOf([area]))
    await changeSetting('servicesRoadId', 'A4')
    await renderApp(...SERVICES)
    await untilCached()
    backend.on('/parking', () => listingOf([areaWith(0)]))
    letPass(minutes)
    await restartApp(...SERVICES)
}

test('a list that can have no counts is kept for 24 hours', async () => {
    await listThenWait(areaWith(null, { truckSpaces: 0 }), 23 * 60)
    await screen.findByText('Rur-Scholle')
    expect(backend.requestsTo('/parking')).toHaveLength(1)
    letPass(61)
    await screen.findByText('full')
})

test.each([12, null])('after 15 minutes, the count %s is renewed behind the cached list', async (free) => {
    await listThenWait(areaWith(free), 14)
    await screen.findByText('Rur-Scholle')
    expect(backend.requestsTo('/parking')).toHaveLength(1)
    letPass(2)
    await screen.findByText('full')
    expect(screen.queryByText(/^Data from/)).toBeNull()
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

test('a list without counts does not say so in each row, and a site with no direction names its town', async () => {
    backend.on('/parking', () => listingOf([areaWith(null, { direction: '', nearTown: 'Düren' })]))
    await changeSetting('servicesRoadId', 'A4')
    await changeSetting('lastRoadId', 'A7')
    await renderApp(...SERVICES)
    const row = await screen.findByText('A 4 near Düren')
    expect(screen.queryByText('no live data')).toBeNull()
    fireEvent.press(row)
    await screen.findByText('no live data')
})
