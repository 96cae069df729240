import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { deleteRoute, markRouteChecked, restoreRoutes, saveRoute, useSavedRoutes } from '../../src/stores/saved-routes'
import { useSettings } from '../../src/stores/settings'
import { press, untilCached } from '../support/actions'
import { backend } from '../support/fake-backend'
import { storage, storedUnder } from '../support/faulty-storage'
import { navigation, renderApp, restartApp } from '../support/render-app'
import { pointsThrough, storeRoute, tripMeeting, tripThrough } from '../support/stored-trips'

const points = pointsThrough('Bonn', 'Siegen')

const openResult = async () => {
    backend.on('/route-check', () => tripMeeting())
    await renderApp('RouteResult', tripThrough(points))
    await untilCached()
}

const saveAs = async (name: string) => {
    await press('Save route')
    fireEvent.changeText(screen.getByLabelText('Name'), name)
    await press('Save')
}

test('what release 0.1.0 stored opens whole', async () => {
    // Never change these: they are what users' phones hold.
    await AsyncStorage.multiSet([
        [
            'route:1:0b9f6c1e-5a0c-4a55-9d57-0c2f4f6f7a11',
            '{"id":"0b9f6c1e-5a0c-4a55-9d57-0c2f4f6f7a11","name":"Zur Arbeit 🚗","points":[{"label":"My location","lat":50.94,"lon":6.96,"placeId":"my-location","order":0},{"label":"Düren","lat":50.8,"lon":6.48,"placeId":null,"order":1},{"label":"Aachen","lat":50.776,"lon":6.084,"placeId":"n1","order":2}],"createdAt":"2027-01-06T07:00:00.000Z","updatedAt":"2027-01-06T07:05:00.000Z","lastCheckedAt":"2027-01-06T08:10:00+01:00"}',
        ],
        ['setting:1:preferredNavApp', '"waze"'],
        ['setting:1:lastRoadId', '"A7"'],
        ['setting:1:shownSections', '["closures","parking"]'],
        ['setting:1:servicesRouteId', '"0b9f6c1e-5a0c-4a55-9d57-0c2f4f6f7a11"'],
        ['setting:1:lastLeg', '{"route":"50.94000,6.96000","endsAtPoint":1,"openedAtMs":1799218800000}'],
        [
            'feedback-draft:1',
            '{"category":"suggestion","message":"Bitte auch Bundesstraßen 🙏","replyTo":"fahrer@example.com","appVersion":"0.1.0","status":"failed"}',
        ],
    ])
    await renderApp()
    expect(await screen.findByText('Zur Arbeit 🚗')).toBeOnTheScreen()
    expect(screen.getByText('My location → Aachen · 1 stop')).toBeOnTheScreen()
    expect(useSettings.getState()).toMatchObject({
        preferredNavApp: 'waze',
        lastRoadId: 'A7',
        shownSections: ['closures', 'parking'],
        servicesRouteId: '0b9f6c1e-5a0c-4a55-9d57-0c2f4f6f7a11',
        lastLeg: { route: '50.94000,6.96000', endsAtPoint: 1, openedAtMs: 1799218800000 },
    })
    const [stored] = Object.values(await storedUnder('route:'))
    expect(useSavedRoutes.getState().routes).toEqual([
        { ...JSON.parse(stored!), through: [], throughBack: [], usualTimes: null },
    ])

    await act(async () => navigation.navigate('Feedback'))
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Bitte auch Bundesstraßen 🙏')
    expect(screen.getByLabelText('Reply address (optional)')).toHaveDisplayValue('fahrer@example.com')
    expect(screen.getByRole('radio', { name: 'Suggestion' })).toBeChecked()
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('caches give way when a save finds the disk full', async () => {
    await storeRoute('Older')
    await openResult()
    storage.fillUntilRemoved('cache:answer')
    await saveAs('Commute')
    await screen.findByText('Saved')

    await restartApp()
    expect(await screen.findByText('Commute')).toBeOnTheScreen()
    expect(screen.getByText('Older')).toBeOnTheScreen()
})

test('a failed save says so and keeps the name for another try', async () => {
    await openResult()
    storage.failWrites()
    await saveAs('Commute')
    await screen.findByText(/could not be saved/)
    expect(screen.queryByText('Saved')).toBeNull()

    storage.mend()
    await press('Save')
    await screen.findByText('Saved')
    expect(Object.values(await storedUnder('route:'))).toEqual([expect.stringContaining('"name":"Commute"')])
})

test.each([
    ['   ', 'Name required'],
    ['x'.repeat(41), 'At most 40 characters'],
])('the name "%s" is refused', async (name, error) => {
    await openResult()
    await saveAs(name)
    await screen.findByText(error)
    expect(await storedUnder('route:')).toEqual({})
})

test('a failed read is not an empty list, and a save after it loses nothing', async () => {
    await storeRoute('Older')
    storage.failReads()
    await renderApp()
    await screen.findByText(/could not be read/)
    expect(screen.queryByText('No saved routes yet')).toBeNull()

    await act(() => saveRoute('Newer', { points, through: [] }))
    storage.mend()
    await press('Retry')
    expect(await screen.findByText('Older')).toBeOnTheScreen()
    expect(screen.getByText('Newer')).toBeOnTheScreen()
})

test('damaged routes and those of a later release are counted and left alone', async () => {
    const strangers = { 'route:1:torn': '{"id":"torn","na', 'route:2:later': '{"title":"From the future"}' }
    await AsyncStorage.multiSet(Object.entries(strangers))
    await storeRoute('Commute')
    await renderApp()
    await screen.findByText(/^2 saved routes are damaged/)

    await act(() => deleteRoute('Commute'))
    expect(await storedUnder('route:')).toEqual(strangers)
})

test('a corrupt cache loses no route and is fetched again', async () => {
    await storeRoute('Commute', points)
    await openResult()
    await AsyncStorage.multiSet(Object.keys(await storedUnder('cache:')).map((key) => [key, '{"now":']))

    await restartApp()
    await press(/^Commute/)
    await screen.findByText('Saved')
    expect(backend.requestsTo('/route-check')).toHaveLength(2)
})

test('a check that ends after its route was deleted does not bring it back', async () => {
    await storeRoute('Commute')
    await restoreRoutes()
    await Promise.allSettled([deleteRoute('Commute'), markRouteChecked('Commute', new Date().toISOString())])
    expect(await storedUnder('route:')).toEqual({})
})
