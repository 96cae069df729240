import { act, fireEvent, screen } from '@testing-library/react-native'

import { findSavedRoute, saveRoute, updateRoute } from '../../src/stores/saved-routes'
import { press } from '../support/actions'
import { navigation, renderApp } from '../support/render-app'

import { field, pointsNamed, screenNames, servePlaces, shownResult, type } from './editing'

jest.mock('../../src/stores/saved-routes', () => {
    const actual = jest.requireActual('../../src/stores/saved-routes')
    return { ...actual, updateRoute: jest.fn(actual.updateRoute) }
})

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
    await renderApp('RouteResult', { points })
    await act(async () => navigation.navigate('RouteEditor', { points }))
    type('Destination', 'Kassel')
    await press('Check route')
    await shownResult()
    expect(screenNames()).toEqual(['Tabs', 'RouteEditor', 'RouteResult'])
    await goBack()
    expect(field('Destination')).toHaveDisplayValue('Kassel')
})

describe('editing a saved route', () => {
    const [before, after] = [pointsNamed('Köln', 'Berlin'), pointsNamed('Köln', 'Kassel')]
    let savedRouteId = ''

    beforeEach(async () => {
        savedRouteId = await saveRoute('Commute', { points: before, through: [] })
        await renderApp('RouteEditor', { points: before, savedRouteId })
        type('Destination', 'Kassel')
    })

    test('stores the change', async () => {
        await press('Check route')
        expect(await shownResult()).toEqual({ points: after, savedRouteId })
        expect(findSavedRoute(savedRouteId)?.points).toEqual(after)
        expect(screenNames()).toEqual(['Tabs', 'RouteResult'])
    })

    test('can try the change without storing it', async () => {
        fireEvent.press(screen.getByRole('checkbox', { name: 'Update the saved route' }))
        await press('Check route')
        expect(await shownResult()).toEqual({ points: after })
        expect(findSavedRoute(savedRouteId)?.points).toEqual(before)
    })

    test('says when the change could not be stored, and keeps it', async () => {
        jest.mocked(updateRoute).mockRejectedValueOnce(new Error('disk full'))
        await press('Check route')
        expect(await screen.findByRole('alert')).toBeOnTheScreen()
        expect(field('Destination')).toHaveDisplayValue('Kassel')
        expect(findSavedRoute(savedRouteId)?.points).toEqual(before)
    })
})
