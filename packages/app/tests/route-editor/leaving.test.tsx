import { act, screen } from '@testing-library/react-native'

import { findSavedRoute, saveRoute } from '../../src/stores/saved-routes'
import { press } from '../support/actions'
import { backend, refusal } from '../support/fake-backend'
import { storage } from '../support/faulty-storage'
import { navigation, renderApp } from '../support/render-app'
import { inMinutes, tripMeeting, tripThrough } from '../support/stored-trips'

import { field, pointsNamed, screenNames, servePlaces, shownResult, type } from './editing'

const goBack = () => act(async () => navigation.goBack())

beforeEach(servePlaces)

test('an untouched editor closes without a question', async () => {
    await renderApp('RouteEditor')
    await press('Add stop')
    await goBack()
    expect(screenNames()).toEqual(['Tabs'])
})

test('typed input is dropped only after a question', async () => {
    await renderApp('RouteEditor')
    type('Start', 'K')
    await goBack()
    await press('Keep editing')
    expect(field('Start')).toHaveDisplayValue('K')
    await goBack()
    await press('Discard')
    expect(screenNames()).toEqual(['Tabs'])
})

test('back from the result leads to the route as it was last edited', async () => {
    const points = pointsNamed('Köln', 'Berlin')
    await renderApp('RouteResult', tripThrough(points))
    await act(async () => navigation.navigate('RouteEditor', tripThrough(points)))
    type('Destination', 'Kassel')
    await press('Check route')
    await shownResult()
    expect(screenNames()).toEqual(['Tabs', 'RouteEditor', 'RouteResult'])
    await goBack()
    expect(field('Destination')).toHaveDisplayValue('Kassel')
})

test('a reversal on the result is what Back leads to', async () => {
    await renderApp('RouteEditor', tripThrough(pointsNamed('Köln', 'Berlin')))
    await press('Swap start and destination')
    await press('Check route')
    await shownResult()
    await press(/^Reverse/)
    await goBack()
    expect(field('Start')).toHaveDisplayValue('Köln')
})

describe('the rest of the trip', () => {
    const through = [{ lat: 52, lon: 10, afterPoint: 0 }]
    const kept = () => ({ departAt: inMinutes(600).slice(0, 16) + ':00.000Z', vehicle: { kind: 'truck' } as const })

    test.each([
        ['Berlin', through],
        ['Kassel', []],
    ])('outlasts an edit to %s, and the chosen way only with the same points', async (destination, expected) => {
        const rest = kept()
        await renderApp('RouteEditor', tripThrough(pointsNamed('Köln', 'Berlin'), { ...rest, through }))
        type('Destination', destination)
        await press('Check route')
        expect((await shownResult()).trip).toMatchObject({ ...rest, through: expected })
    })
})

describe('editing a saved route', () => {
    const [before, after] = [pointsNamed('Köln', 'Berlin'), pointsNamed('Köln', 'Kassel')]
    let savedRouteId = ''

    const editAndOfferToSave = async (name: string) => {
        savedRouteId = await saveRoute(name, { points: before, through: [{ lat: 52, lon: 10, afterPoint: 0 }] })
        await renderApp('RouteEditor', { ...tripThrough(before), savedRouteId })
        type('Destination', 'Kassel')
        await press('Check route')
        await shownResult()
        await press('Save route')
        expect(findSavedRoute(savedRouteId)).toMatchObject({ name, points: before })
    }

    beforeEach(() => backend.on('/route-check', () => tripMeeting()))

    test.each([
        ['Commute', 'Commute'],
        ['Köln → Berlin', 'Köln → Kassel'],
    ])('stores the change when asked to, and "%s" is then called "%s"', async (name, newName) => {
        await editAndOfferToSave(name)
        await press('Update saved route')
        await screen.findByText('Saved')
        expect(findSavedRoute(savedRouteId)).toMatchObject({ name: newName, points: after, through: [] })
        expect(screenNames()).toEqual(['Tabs', 'RouteResult'])
    })

    test('cannot replace it with points whose check failed', async () => {
        backend.on('/route-check', () => refusal('point-off-map', 1))
        await editAndOfferToSave('Commute')
        expect(screen.getByText(/“Commute” stays as it is/)).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: 'Update saved route' })).toBeNull()
    })

    test('can save the change as another route', async () => {
        await editAndOfferToSave('Commute')
        await press('Save as new route')
        await press('Save')
        await screen.findByText('Saved')
        expect(findSavedRoute(savedRouteId)?.points).toEqual(before)
        expect(findSavedRoute((await shownResult()).savedRouteId!)?.points).toEqual(after)
    })

    test('says when the change could not be stored', async () => {
        await editAndOfferToSave('Commute')
        storage.failWrites()
        await press('Update saved route')
        await screen.findByText(/could not be saved/)
        expect(findSavedRoute(savedRouteId)?.points).toEqual(before)
    })
})
