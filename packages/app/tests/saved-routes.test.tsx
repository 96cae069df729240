import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { routeCheckCall } from '../src/api/route-check'
import { currentPosition } from '../src/lib/location'
import { MY_LOCATION_ID } from '../src/lib/my-location'
import { refreshAnswer } from '../src/stores/answers'
import { updateRoute } from '../src/stores/saved-routes'

import { press, pull, untilCached } from './support/actions'
import { backend } from './support/fake-backend'
import { network } from './support/fake-network'
import { storedUnder } from './support/faulty-storage'
import { navigation, renderApp, restartApp } from './support/render-app'
import { closureAt, inMinutes, letPass, pointsThrough, storeRoute, tripMeeting } from './support/stored-trips'

jest.mock('../src/lib/location')

const points = pointsThrough('Köln', 'Aachen')
const row = () => screen.findByRole('button', { name: /^Commute/ })

const sent = () => backend.requestsTo('/route-check').map(({ body }) => body)

const checkCommute = async (answer = () => tripMeeting(), routePoints = points) => {
    backend.on('/route-check', answer)
    await storeRoute('Commute', routePoints)
    await renderApp()
    await screen.findByText('Not checked yet')
    expect(sent()).toEqual([])
    pull()
    await screen.findByText(/checked just now/)
    await untilCached()
}

const openOffline = async () => {
    act(() => network.setOnline(false))
    await restartApp()
    fireEvent.press(await row())
    await screen.findByText(/^Data from/)
}

test('pulling the list sends coordinates and nothing else', async () => {
    await checkCommute(() => tripMeeting([closureAt('Düren')]))
    expect(sent()).toEqual([{ points: points.map(({ lat, lon }) => ({ lat, lon })) }])
    expect(await row()).toHaveTextContent(/A 4 closed at Düren/)
})

test('an old "clear" is told in the past, with its age, also after a restart', async () => {
    await checkCommute()
    letPass(40)
    await restartApp()
    expect(await row()).toHaveTextContent(/Nothing was reported.*Last check 40 min ago/)
    expect(sent()).toHaveLength(1)
})

test('a failed check shows beside the last good one', async () => {
    await checkCommute(() => tripMeeting([closureAt('Düren')]))
    act(() => network.setOnline(false))
    pull()
    await screen.findByText('No connection — try again')
    expect(await row()).toHaveTextContent(/A 4 closed at Düren/)
})

test('an edit makes the last check void', async () => {
    await checkCommute()
    await act(() => updateRoute('Commute', { points: pointsThrough('Köln', 'Bonn') }))
    expect(await row()).toHaveTextContent(/Köln → Bonn.*Not checked yet/)
})

test("offline, tonight's closure comes forward and an ended one goes", async () => {
    await checkCommute(() =>
        tripMeeting([closureAt('Kerpen', { endAt: inMinutes(60) }), closureAt('Düren', { startAt: inMinutes(180) })])
    )
    letPass(200)
    await openOffline()
    expect(screen.getByText(/A 4 closed at Düren/)).toBeOnTheScreen()
    expect(screen.queryByText(/Kerpen/)).toBeNull()
})

test('a check for a later day does not overwrite the one for now', async () => {
    await checkCommute(() => tripMeeting([closureAt('Düren')]))
    backend.on('/route-check', () => tripMeeting([closureAt('Kerpen')]))
    await act(() => refreshAnswer(routeCheckCall({ points, departAt: inMinutes(3000) })))
    await openOffline()
    expect(screen.getByText(/A 4 closed at Düren/)).toBeOnTheScreen()
})

describe('"My location"', () => {
    const fromHere = [{ ...points[0]!, placeId: MY_LOCATION_ID }, points[1]!]
    const beAt = (lat: number) =>
        jest.mocked(currentPosition).mockResolvedValue({ status: 'found', position: { lat, lon: 9 } })

    test('is where the user is at each check, and its result is found offline', async () => {
        beAt(51)
        await checkCommute(undefined, fromHere)
        beAt(52)
        fireEvent.press(await row())
        await waitFor(() =>
            expect(sent()).toMatchObject([{ points: [{ lat: 51 }, {}] }, { points: [{ lat: 52 }, {}] }])
        )
        beAt(53)
        await openOffline()
    })

    test('falls back to the saved position and says so', async () => {
        jest.mocked(currentPosition).mockResolvedValue({ status: 'refused' })
        await checkCommute(undefined, fromHere)
        expect(sent()).toMatchObject([{ points: [{ lat: 50 }, {}] }])
        expect(await row()).toHaveTextContent(/from the saved position/)
        fireEvent.press(await row())
        await screen.findByText(/the saved position was used/)
    })
})

describe('screen-reader actions', () => {
    const perform = async (actionName: string) =>
        fireEvent(await row(), 'accessibilityAction', { nativeEvent: { actionName } })

    test('edit opens the editor on the route', async () => {
        await checkCommute()
        await perform('edit')
        expect(navigation.getCurrentRoute()).toMatchObject({ name: 'RouteEditor', params: { savedRouteId: 'Commute' } })
    })

    test('rename tidies the name', async () => {
        await checkCommute()
        await perform('rename')
        fireEvent.changeText(screen.getByLabelText('Name'), '  To   {{work}} ')
        await press('Save')
        await screen.findByText('To {{work}}', { normalizer: (text) => text })
    })

    test('delete asks first, and takes the cached results along', async () => {
        await checkCommute()
        await perform('delete')
        expect(await storedUnder('route:')).not.toEqual({})
        await press('Delete')
        await screen.findByText('No saved routes yet')
        await waitFor(async () => expect(Object.keys(await storedUnder(''))).toEqual(['cache:backend-clock:1']))
    })
})
