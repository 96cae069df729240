import type { RoutePoint } from '@motorway-traffic/shared'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { routeOptionsCall } from '../../src/api/route-options'
import { cacheAnswer } from '../../src/lib/answer-cache'
import { currentPosition } from '../../src/lib/location'
import { MY_LOCATION_ID } from '../../src/lib/my-location'
import { tripOn } from '../../src/lib/trip'
import { useSavedRoutes, updateRoute } from '../../src/stores/saved-routes'
import { changeSetting } from '../../src/stores/settings'
import { press, pull, untilCached } from '../support/actions'
import { backend, refusal } from '../support/fake-backend'
import { network } from '../support/fake-network'
import { storedUnder } from '../support/faulty-storage'
import { navigation, renderApp, restartApp } from '../support/render-app'
import { closureAt, inMinutes, letPass, pointsThrough, storeRoute } from '../support/stored-trips'

import { answerWith, worksAt } from './reports'

jest.mock('../../src/lib/location')

const points = pointsThrough('Köln', 'Aachen')
const row = () => screen.findByRole('button', { name: /^Commute/ })
const untilRowSays = (words: RegExp) => waitFor(async () => expect(await row()).toHaveTextContent(words))
const sent = () => backend.requestsTo('/route-check').map(({ body }) => body as { points: RoutePoint[] })
const setOnline = (online: boolean) => act(async () => network.setOnline(online))
const perform = async (actionName: string) =>
    fireEvent(await row(), 'accessibilityAction', { nativeEvent: { actionName } })

const openWith = async (answer = () => answerWith([]), routePoints = points) => {
    backend.on('/route-check', answer)
    await storeRoute('Commute', routePoints)
    await renderApp()
    await screen.findByText(/checked just now/)
    await untilCached()
}

const openOffline = async () => {
    await setOnline(false)
    await restartApp()
    fireEvent.press(await row())
    await screen.findAllByText(/^Data from/)
}

test('a route checks itself, sends no names, and is not asked for again while fresh', async () => {
    await openWith(() => answerWith([closureAt('Düren')]))
    expect(sent().map((body) => body.points)).toEqual([points.map(({ lat, lon }) => ({ lat, lon }))])
    expect(JSON.stringify(sent())).not.toMatch(/Commute|Köln/)
    letPass(4)
    await restartApp()
    await untilRowSays(/A 4 closed at Düren.*checked 4.min ago/)
    expect(sent()).toHaveLength(1)

    letPass(2)
    await untilRowSays(/checked just now/)
    pull()
    await waitFor(() => expect(sent()).toHaveLength(3))
})

test('three are checked at a time, from the top of the list', async () => {
    const answers: (() => void)[] = []
    backend.on('/route-check', () => new Promise((resolve) => answers.push(() => resolve(answerWith([])))))
    for (let age = 5; age > 0; age--) {
        await storeRoute(`Trip ${age}`, pointsThrough('Köln', 'x'.repeat(age)))
        letPass(1)
    }
    const asked = () => sent().map((body) => (body.points[1]!.lon - 7) * 8)
    await renderApp()
    await waitFor(() => expect(asked()).toEqual([1, 2, 3]))
    await act(async () => answers[1]!())
    await waitFor(() => expect(asked()).toEqual([1, 2, 3, 4]))
})

test('a row is judged again as time passes, without an answer', async () => {
    await openWith(() => answerWith([closureAt('Düren', { startAt: inMinutes(14), endAt: inMinutes(400) })]))
    await untilRowSays(/closes at/)
    await setOnline(false)
    letPass(6)
    await untilRowSays(/A 4 closed at Düren/)
    expect(screen.getByTestId('route-closed')).toBeOnTheScreen()
})

test('an old "clear" is grey under its time, at once and from the row’s own record', async () => {
    await openWith()
    letPass(40)
    backend.on('/route-check', () => new Promise(() => {}))
    await restartApp()
    expect(await screen.findByTestId('route-past')).toHaveTextContent(/Nothing reported/)
    expect(await row()).toHaveTextContent(/Data from .*Checking/)
})

test('a failed check shows beside the last good one', async () => {
    await openWith(() => answerWith([closureAt('Düren')]))
    backend.on('/route-check', () => refusal('internal'))
    pull()
    await untilRowSays(/A 4 closed at Düren.*The server has a problem/)
})

test('"No connection" goes by itself on reconnecting, and the row is checked', async () => {
    await openWith()
    await setOnline(false)
    pull()
    await screen.findByText('No connection')
    letPass(10)
    await setOnline(true)
    await untilRowSays(/checked just now/)
    expect(screen.queryByText(/No connection/)).toBeNull()
})

test('a kept way and another vehicle are what is checked from then on', async () => {
    const through = [{ lat: 50.1, lon: 7.6, afterPoint: 0 }]
    await openWith()
    await act(() => updateRoute('Commute', { through }))
    await waitFor(() => expect(sent().at(-1)).toMatchObject({ through }))
    await act(() => changeSetting('vehicle', { kind: 'truck' }))
    await waitFor(() => expect(sent().at(-1)).toMatchObject({ through, vehicle: { kind: 'truck' } }))
    letPass(10)
    await restartApp()
    await waitFor(() => expect(sent()).toHaveLength(4))
    expect(sent().at(-1)).toMatchObject({ through })
})

test('an edit makes the last check void', async () => {
    await openWith()
    await setOnline(false)
    await act(() => updateRoute('Commute', { points: pointsThrough('Köln', 'Bonn') }))
    await untilRowSays(/Köln → Bonn · no stops\s*Not checked yet/)
})

test('with usual times, Friday’s closure on the way back is told without a tap', async () => {
    Date.now = () => Date.parse('2026-06-16T20:00+02:00')
    const friday = closureAt('Düren', { startAt: '2026-06-19T16:00:00+02:00', endAt: '2026-06-22T05:00:00+02:00' })
    await openWith(() => answerWith(sent().at(-1)?.points[0]?.lat === points[0]!.lat ? [] : [friday]))
    await perform('usualTimes')
    await press('Save')
    await untilRowSays(/Fri 17:00, back/)

    await restartApp()
    await untilRowSays(/Köln → Aachen.*Tomorrow 07:00, out: .*Fri 17:00, back: A 4 closed at Düren/)
    fireEvent.press(await row())
    expect(navigation.getCurrentRoute()?.params).toMatchObject({
        trip: { points, departAt: '2026-06-17T05:00:00.000Z' },
    })
    await press(/^Fri 17:00, back: A 4 closed/, 'radio')
    expect(navigation.getCurrentRoute()?.params).toMatchObject({
        savedRouteId: 'Commute',
        trip: { points: [{ label: 'Aachen' }, { label: 'Köln' }], departAt: '2026-06-19T15:00:00.000Z' },
    })
})

test('what is new and what has gone stays in the row until the route is opened', async () => {
    const [known, added] = [worksAt('Frechen'), worksAt('Kerpen', { lat: 50.5, speedLimitKmh: 40 })]
    await openWith(() => answerWith([known, closureAt('Düren', { lat: 51 })]))
    expect(await row()).not.toHaveTextContent(/New/)
    backend.on('/route-check', () => answerWith([known, added]))
    letPass(6)
    await untilRowSays(/New: 1 roadworks site.*Closure lifted: A 4 at Düren/)
    await restartApp()
    await untilRowSays(/New: 1 roadworks site/)

    fireEvent.press(await row())
    await screen.findByText('Saved')
    await waitFor(() => expect(screen.queryAllByText(/^New: /, { includeHiddenElements: true }).length).toBe(0))
    expect(screen.getByText('Closure lifted: A 4 at Düren')).toBeOnTheScreen()
    await restartApp()
    await untilRowSays(/checked just now/)
    expect(await row()).not.toHaveTextContent(/New|lifted/)
})

test("offline, tonight's closure comes forward and an ended one goes", async () => {
    await openWith(() =>
        answerWith([closureAt('Kerpen', { endAt: inMinutes(60) }), closureAt('Düren', { startAt: inMinutes(180) })])
    )
    letPass(200)
    await openOffline()
    expect(screen.getByText(/A 4 closed at Düren/)).toBeOnTheScreen()
    expect(screen.queryByText(/Kerpen/)).toBeNull()
})

describe('"My location"', () => {
    const fromHere = [{ ...points[0]!, placeId: MY_LOCATION_ID }, points[1]!]
    const beAt = (lat: number) =>
        jest.mocked(currentPosition).mockResolvedValue({ status: 'found', position: { lat, lon: 9 } })

    test('is checked again after a move, however fresh the answer', async () => {
        beAt(51)
        await openWith(undefined, fromHere)
        beAt(52)
        await restartApp()
        await waitFor(() => expect(sent().map((body) => body.points[0]?.lat)).toEqual([51, 52]))
    })

    test('offline in another place, row and result say that they start from an earlier one', async () => {
        beAt(48.8)
        await openWith(undefined, fromHere)
        beAt(50.1)
        await setOnline(false)
        await restartApp()
        await untilRowSays(/Starts from where you were earlier/)
        expect(screen.queryByTestId('route-clear')).toBeNull()
        fireEvent.press(await row())
        await screen.findByText('Starts from where you were earlier')
    })

    test('falls back to the saved position and says so', async () => {
        jest.mocked(currentPosition).mockResolvedValue({ status: 'refused' })
        await openWith(undefined, fromHere)
        expect(sent()).toMatchObject([{ points: [{ lat: 50 }, {}] }])
        expect(await row()).toHaveTextContent(/from the saved position/)
        fireEvent.press(await row())
        await screen.findByText(/the saved position was used/)
    })
})

describe('screen-reader actions', () => {
    beforeEach(() => openWith())

    test('edit opens the editor on the route', async () => {
        await perform('edit')
        expect(navigation.getCurrentRoute()).toMatchObject({ name: 'RouteEditor', params: { savedRouteId: 'Commute' } })
    })

    test('rename tidies the name', async () => {
        await perform('rename')
        fireEvent.changeText(screen.getByLabelText('Name'), '  To   {{work}} ')
        await press('Save')
        await screen.findByText('To {{work}}', { normalizer: (text) => text })
    })

    test('a usual time that cannot be read is named, and nothing is stored', async () => {
        await perform('usualTimes')
        fireEvent.changeText(screen.getByDisplayValue('07:00'), '25:00')
        await press('Save')
        expect(screen.getByRole('alert')).toHaveTextContent(/Enter a time/)
        expect(Object.values(await storedUnder('route:'))).toEqual([expect.stringContaining('"usualTimes":null')])
    })

    test('delete asks first, and takes the cached results along', async () => {
        const trip = tripOn(useSavedRoutes.getState().routes[0]!, null)
        const elsewhere = trip.points.map((point) => ({ ...point, lat: point.lat + 1 }))
        await cacheAnswer(routeOptionsCall(trip, elsewhere, []).key, 'other ways', new Set())
        await perform('delete')
        expect(await storedUnder('route:')).not.toEqual({})
        await press('Delete')
        await screen.findByText('No saved routes yet')
        await waitFor(async () => expect(Object.keys(await storedUnder('cache:'))).toEqual(['cache:backend-clock:1']))
    })
})
