import { act, fireEvent, screen } from '@testing-library/react-native'

import { press } from '../support/actions'
import { backend } from '../support/fake-backend'
import { network } from '../support/fake-network'
import { renderApp } from '../support/render-app'
import { tripThrough } from '../support/stored-trips'

import { field, placesFor, pointsNamed, screenNames, servePlaces, shownLabels, shownResult, type } from './editing'

beforeEach(servePlaces)

const check = async (start: string, destination: string) => {
    await renderApp('RouteEditor')
    type('Start', start)
    type('Destination', destination)
    await press('Check route')
}

test('start and destination are required', async () => {
    await check('', '  ')
    expect(screen.getByText('Start required')).toBeOnTheScreen()
    expect(screen.getByText('Destination required')).toBeOnTheScreen()
    expect(backend.requestsTo('/places')).toEqual([])
})

test('typed names become their best matches', async () => {
    await check(' kö', 'Berl')
    expect((await shownResult()).trip.points).toEqual(pointsNamed('Köln', 'Berlin'))
})

test('the return key accepts the best match, and checks the route from the last field', async () => {
    await renderApp('RouteEditor')
    type('Start', 'kas')
    fireEvent(field('Start'), 'submitEditing')
    await screen.findByDisplayValue('Kassel')
    type('Destination', 'Berlin')
    fireEvent(field('Destination'), 'submitEditing')
    expect(await shownLabels()).toEqual(['Kassel', 'Berlin'])
})

test.each([
    ['K', /at least two letters/],
    ['x'.repeat(201), /too long/],
    ['Atlantis', /No place found/],
    ['Hauptstr', /not clear which place/],
    ['Köln', /same place/],
])('the destination %.12s is refused with its reason, and stays in the field', async (text, reason) => {
    await check('Köln', text)
    expect(await screen.findByRole('alert')).toHaveTextContent(reason)
    expect(field('Destination')).toHaveDisplayValue(text)
    expect(screenNames()).not.toContain('RouteResult')
})

test('a well-known place abroad is named as outside the map, and its German namesake stays on offer', async () => {
    backend.on('/places', ({ query }) =>
        query.q === 'wien' ? { ...placesFor('Kassel'), abroad: { label: 'Wien', country: 'AT' } } : placesFor(query.q)
    )
    await check('Köln', 'wien')
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Wien is outside the map/)
    await press(/^Kassel/)
    expect(field('Destination')).toHaveDisplayValue('Kassel')
})

test('edited text never keeps its old point, even when it cannot be looked up', async () => {
    await renderApp('RouteEditor', tripThrough(pointsNamed('Köln', 'Berlin')))
    act(() => network.setOnline(false))
    type('Destination', 'Kassel')
    await press('Check route')
    expect(await screen.findByText('No connection — try again')).toBeOnTheScreen()
    act(() => network.setOnline(true))
    expect(screen.queryByText(/No connection/)).toBeNull()
    await press('Check route')
    expect((await shownResult()).trip.points).toEqual(pointsNamed('Köln', 'Kassel'))
})

test('a round trip is allowed, and an empty stop is left out', async () => {
    await renderApp('RouteEditor', tripThrough(pointsNamed('Köln', 'Berlin', 'Köln')))
    await press('Add stop')
    await press('Check route')
    expect((await shownResult()).trip.points).toEqual(pointsNamed('Köln', 'Berlin', 'Köln'))
})

test('there are five stops at most', async () => {
    await renderApp('RouteEditor')
    for (let stop = 1; stop <= 5; stop++) await press('Add stop')
    expect(field('Stop 5')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add stop' })).toBeNull()
})

test.each([
    ['Move down', ['Köln', 'Kassel', 'Dülmen', 'Berlin']],
    ['Remove Stop 1', ['Köln', 'Kassel', 'Berlin']],
    ['Swap start and destination', ['Berlin', 'Kassel', 'Dülmen', 'Köln']],
])('%s changes the order of the points', async (button, labels) => {
    await renderApp('RouteEditor', tripThrough(pointsNamed('Köln', 'Dülmen', 'Kassel', 'Berlin')))
    fireEvent(field('Stop 1'), 'focus')
    expect(screen.queryByRole('button', { name: 'Move up' })).toBeNull()
    await press(button)
    await press('Check route')
    expect((await shownResult()).trip.points).toEqual(pointsNamed(...labels))
})
