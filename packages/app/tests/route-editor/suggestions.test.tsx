import { act, screen, waitFor } from '@testing-library/react-native'

import { currentPosition } from '../../src/lib/location'
import { press } from '../support/actions'
import { backend, refusal } from '../support/fake-backend'
import { network } from '../support/fake-network'
import { storedUnder } from '../support/faulty-storage'
import { renderApp, restartApp } from '../support/render-app'
import { pointsThrough, storeRoute } from '../support/stored-trips'

import { field, placesFor, servePlaces, shownResult, type } from './editing'

jest.mock('../../src/lib/location', () => ({ currentPosition: jest.fn() }))

const suggestion = (name: RegExp) => screen.queryByRole('button', { name })

/** Types each text in turn and gives, for each, the function that lets its answer through. */
const typeWithSlowAnswers = async (...texts: string[]) => {
    const answers: (() => Promise<void>)[] = []
    backend.on(
        '/places',
        ({ query }) => new Promise((resolve) => answers.push(() => act(async () => resolve(placesFor(query.q)))))
    )
    for (const [index, text] of texts.entries()) {
        type('Start', text)
        await waitFor(() => expect(answers).toHaveLength(index + 1))
    }
    return answers
}

beforeEach(async () => {
    servePlaces()
    await renderApp('RouteEditor')
})

test('suggestions start at two letters, follow My location, and fill the field', async () => {
    type('Start', 'K')
    expect(suggestion(/My location/)).toBeOnTheScreen()
    type('Start', 'Kö')
    await press('Köln, Nordrhein-Westfalen, Town')
    expect(field('Start')).toHaveDisplayValue('Köln')
    expect(screen.getByLabelText('Suggestions for Destination')).toBeOnTheScreen()
    expect(backend.requestsTo('/places').map(({ query }) => query.q)).toEqual(['Kö'])
})

test('an earlier answer never replaces a later one', async () => {
    const [earlier, later] = await typeWithSlowAnswers('Dü', 'Düs')
    await later!()
    await earlier!()
    expect(suggestion(/^Düsseldorf/)).toBeOnTheScreen()
    expect(suggestion(/^Dülmen/)).toBeNull()
})

test('suggestions stay while the next answer is on its way', async () => {
    const [earlier] = await typeWithSlowAnswers('Dü', 'Düs')
    await earlier!()
    type('Start', 'Düss')
    expect(suggestion(/^Düsseldorf/)).toBeOnTheScreen()
})

test('a failed search offers a retry and is not taken for no match', async () => {
    backend.on('/places', () => refusal('internal'))
    type('Start', 'Kassel')
    await screen.findByRole('alert')
    expect(screen.queryByText(/No place found/)).toBeNull()
    servePlaces()
    await press('Retry')
    expect(await screen.findByRole('button', { name: /^Kassel/ })).toBeOnTheScreen()
})

test('suggestions that failed offline come by themselves on reconnecting', async () => {
    act(() => network.setOnline(false))
    type('Start', 'Kassel')
    await screen.findByText('No connection — try again')
    act(() => network.setOnline(true))
    await screen.findByRole('button', { name: /^Kassel/ })
    expect(screen.queryByText(/No connection/)).toBeNull()
})

test('recent and saved places are offered before any typing, offline too, until they are cleared', async () => {
    jest.mocked(currentPosition).mockResolvedValue({ status: 'found', position: { lat: 50, lon: 8 } })
    await press('My location')
    type('Destination', 'Berlin')
    await press('Check route')
    await shownResult()
    await storeRoute('Commute', pointsThrough('Bonn', 'Siegen'))
    act(() => network.setOnline(false))
    await restartApp('RouteEditor')
    expect(JSON.stringify(await storedUnder('recent-places'))).not.toContain('my-location')

    await press('Berlin, used recently')
    expect(field('Start')).toHaveDisplayValue('Berlin')
    expect(suggestion(/^Berlin/)).toBeNull()
    expect(suggestion(/^Siegen, from a saved route/)).toBeOnTheScreen()

    await press('Clear these places')
    await restartApp('RouteEditor')
    expect(suggestion(/^(Berlin|Bonn|Siegen)/)).toBeNull()
    expect(JSON.stringify(await storedUnder('recent-places'))).not.toContain('Berlin')
})

test('no match says so', async () => {
    type('Start', 'Atlantis')
    expect(await screen.findByText(/No place found/)).toBeOnTheScreen()
})

test('My location becomes a point of the route', async () => {
    jest.mocked(currentPosition).mockResolvedValue({ status: 'found', position: { lat: 50, lon: 8 } })
    await press('My location')
    type('Destination', 'Berlin')
    await press('Check route')
    expect((await shownResult()).trip.points[0]).toEqual({
        label: 'My location',
        lat: 50,
        lon: 8,
        placeId: 'my-location',
        order: 0,
    })
})

test.each([
    ['refused', /Location access is off/],
    ['unavailable', /location is not available/],
] as const)('with location %s, the text stays editable under a hint', async (status, hint) => {
    jest.mocked(currentPosition).mockResolvedValue({ status })
    type('Start', 'K')
    await press('My location')
    expect(screen.getByText(hint)).toBeOnTheScreen()
    expect(field('Start')).toHaveDisplayValue('K')
    type('Start', 'Kassel')
    expect(screen.queryByText(hint)).toBeNull()
})

test('a position that arrives late does not replace what was typed since', async () => {
    let arrive = () => {}
    jest.mocked(currentPosition).mockReturnValue(
        new Promise((resolve) => (arrive = () => resolve({ status: 'found', position: { lat: 50, lon: 8 } })))
    )
    await press('My location')
    type('Start', 'Kassel')
    await act(async () => arrive())
    expect(field('Start')).toHaveDisplayValue('Kassel')
})
