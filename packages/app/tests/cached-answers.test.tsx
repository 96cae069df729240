import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { afterOpening } from '../src/lib/after-opening'

import { press, pull, untilCached } from './support/actions'
import { backend, refusal } from './support/fake-backend'
import { network } from './support/fake-network'
import { storedUnder } from './support/faulty-storage'
import { renderApp, restartApp } from './support/render-app'
import { closureAt, inMinutes, letPass, listingOf } from './support/stored-trips'

const A4 = ['MotorwayDetail', { roadId: 'A4' }] as const
const asked = () => backend.requestsTo('/reports').length

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)))
const showClosures = () => press(/^Closures/, 'tab')

const returnToApp = () => {
    const [, listener] = jest.mocked(AppState.addEventListener).mock.calls.findLast(([type]) => type === 'change')!
    act(() => listener('active'))
}

const openWithClosure = async (answer = () => listingOf([closureAt('Düren')])) => {
    backend.on('/reports', answer)
    await renderApp(...A4)
    await showClosures()
    await screen.findByText('A 4 at Düren')
    await untilCached()
}

const reopen = async () => {
    await settle()
    await restartApp(...A4)
    await showClosures()
    await settle()
}

afterEach(() => {
    process.env.EXPO_PUBLIC_API_URL = 'https://backend.test'
})

test('an answer is shown first and cached afterwards', async () => {
    let opened = () => {}
    jest.mocked(afterOpening).mockReturnValueOnce(new Promise((resolve) => (opened = resolve)))
    backend.on('/reports', () => listingOf([closureAt('Düren')]))
    await renderApp(...A4)
    await screen.findByRole('tab', { name: 'Closures 1' })
    expect(await storedUnder('cache:answer')).toEqual({})
    opened()
    await untilCached()
})

test('an answer is used for five minutes, and after that shown while it is renewed', async () => {
    await openWithClosure()
    letPass(4)
    await reopen()
    expect(asked()).toBe(1)
    expect(screen.queryByText(/^Data from/)).toBeNull()

    let answer: (listing: object) => void = () => {}
    backend.on('/reports', () => new Promise((resolve) => (answer = resolve)))
    letPass(2)
    await screen.findByText('Updating')
    expect(screen.getByText('A 4 at Düren')).toBeOnTheScreen()
    answer(listingOf([]))
    await screen.findByText('No closures reported')
    expect(screen.queryByText(/^Data from/)).toBeNull()
})

test("offline, the banner gives the backend's time in Berlin, and the day once that has passed", async () => {
    const now = '2026-06-13T19:46:00+02:00'
    await openWithClosure(() => ({ ...listingOf([closureAt('Düren')]), now }))
    act(() => network.setOnline(false))
    await reopen()
    expect(screen.getByText('Data from 19:46')).toBeOnTheScreen()

    letPass(5 * 60)
    expect(await screen.findByText(/^Data from Sat,? 13 Jun, 19:46/)).toBeOnTheScreen()
})

test('a failure keeps the data, and the connection coming back renews it', async () => {
    await openWithClosure()
    act(() => network.setOnline(false))
    pull()
    await settle()
    expect(screen.getByText('A 4 at Düren')).toBeOnTheScreen()

    backend.on('/reports', () => listingOf([closureAt('Kerpen')]))
    act(() => network.setOnline(true))
    await screen.findByText('A 4 at Kerpen')
})

test('a return to the foreground drops what has ended meanwhile', async () => {
    await openWithClosure(() => listingOf([closureAt('Düren', { endAt: inMinutes(1) })]))
    const later = Date.now() + 120_000
    Date.now = () => later
    returnToApp()
    expect(screen.queryByText('A 4 at Düren')).toBeNull()
})

test('a connection that came back in the background is noticed on return', async () => {
    await openWithClosure()
    act(() => network.setOnline(false))
    await screen.findByText('No connection')
    network.setOnlineUnannounced(true)
    returnToApp()
    await waitFor(() => expect(screen.queryByText('No connection')).toBeNull())
})

test('a failed section keeps its last good items, shows its error and is never fresh', async () => {
    await openWithClosure()
    backend.on('/reports', () => listingOf([], ['closures']))
    pull()
    await screen.findByText(/^Closures could not be loaded/)

    await reopen()
    expect(asked()).toBe(3)
    expect(screen.getByText('A 4 at Düren')).toBeOnTheScreen()
    expect(screen.getByRole('tab', { name: 'Closures ?' })).toBeOnTheScreen()
    fireEvent.press(screen.getByRole('tab', { name: 'Traffic reports 0' }))
    await screen.findByText('No traffic reports')
    expect(screen.queryByText(/could not be loaded/)).toBeNull()
})

test.each([
    ['a failed section', () => listingOf([], ['closures'])],
    ['a refusal', () => refusal('internal')],
    ['a page that is not ours', () => new Response('<html>Sign in to the Wi-Fi</html>')],
])('%s is no empty list', async (_, answer) => {
    backend.on('/reports', answer)
    await renderApp(...A4)
    await showClosures()
    await screen.findByRole('button', { name: 'Retry' })
    expect(screen.queryByText('No closures reported')).toBeNull()
})

test('sample data is labelled, and is not kept for a failed section of live data', async () => {
    await openWithClosure(() => ({ ...listingOf([closureAt('Düren')]), source: 'sample' }))
    expect(screen.getByText(/^Sample data/)).toBeOnTheScreen()
    backend.on('/reports', () => listingOf([], ['closures']))
    pull()
    await screen.findByText('Closures could not be loaded.')
    expect(screen.queryByText('A 4 at Düren')).toBeNull()
})

test('what came from a recording is gone once the backend is live', async () => {
    await openWithClosure(() => ({ ...listingOf([closureAt('Düren')]), source: 'recorded' }))
    expect(screen.getByText(/partial and not current/)).toBeOnTheScreen()
    backend.on('/roads', () => ({ items: [{ id: 'A4', displayName: 'A 4' }] }))
    await restartApp('Tabs', { screen: 'Motorways' })
    await screen.findByText('A 4')

    act(() => network.setOnline(false))
    await reopen()
    expect(screen.getByText('No connection — try again')).toBeOnTheScreen()
    expect(screen.queryByText('A 4 at Düren')).toBeNull()
})

test("another backend's answer is not shown", async () => {
    await openWithClosure()
    process.env.EXPO_PUBLIC_API_URL = 'https://other.test'
    act(() => network.setOnline(false))
    await reopen()
    expect(screen.getByText('No connection — try again')).toBeOnTheScreen()
    expect(screen.queryByText('A 4 at Düren')).toBeNull()
})
