/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these factories above any import */
import { act, fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { theme } from '../../src/theme'
import { backend } from '../support/fake-backend'
import { renderApp } from '../support/render-app'
import { closureAt, pointsThrough, tripMeeting } from '../support/stored-trips'

let mockHasKey = true
const mockMap = { animateCamera: jest.fn(), getCamera: jest.fn() }

jest.mock('../../src/components/map/maps-key', () => ({ hasMapsKey: () => mockHasKey }))
jest.mock('react-native-maps', () => {
    const { createElement, useImperativeHandle } = require('react')
    const Marker = (props: object) => createElement('View', { ...props, testID: 'marker' })
    const Polyline = (props: object) => createElement('View', { ...props, testID: 'polyline' })
    const MapView = ({ ref, ...props }: { ref: unknown }) => {
        useImperativeHandle(ref, () => mockMap)
        return createElement('View', { ...props, testID: 'google-map' })
    }
    return {
        __esModule: true,
        default: MapView,
        Marker,
        Polyline,
        PROVIDER_GOOGLE: 'google',
    }
})

const googleMap = () => screen.getByTestId('google-map')
const lastCamera = () => mockMap.animateCamera.mock.lastCall[0]

const openResult = async () => {
    backend.on('/route-check', () => tripMeeting([closureAt('Düren', { subtype: 'vehicles', maxWeightT: 7.5 })]))
    await renderApp('RouteResult', { points: pointsThrough('Köln', 'Aachen') })
    await screen.findByText('7.5 t limit at Düren')
}

beforeEach(() => {
    mockHasKey = true
    mockMap.animateCamera.mockClear()
})
afterEach(() => jest.useRealTimers())

test("Google's map gets our style, the lines and the markers, and is padded only once it is ready", async () => {
    await openResult()
    expect(googleMap().props).toMatchObject({ provider: 'google', mapPadding: undefined })
    expect(googleMap().props.customMapStyle[0].stylers).toEqual([{ color: theme.colors.map }])
    const colours = screen.getAllByTestId('polyline').map(({ props }) => props.strokeColor)
    expect(colours).toEqual(expect.arrayContaining([theme.colors.routeLine, theme.colors.closed]))
    expect(screen.getAllByTestId('marker').map(({ props }) => props.title ?? props.accessibilityLabel)).toEqual([
        'Köln',
        'Aachen',
        'Vehicle ban, km 15',
    ])
    expect(screen.getByText(/OpenStreetMap/)).toBeTruthy()

    fireEvent(googleMap(), 'mapReady')
    expect(googleMap().props.mapPadding.bottom).toBeGreaterThan(googleMap().props.mapPadding.top)
    expect(lastCamera().center.latitude).toBeCloseTo(50.0625, 3)
})

test('a marker selects its row, and a row moves the map', async () => {
    await openResult()
    fireEvent(googleMap(), 'mapReady')
    const whole = lastCamera()
    fireEvent.press(screen.getByLabelText('Vehicle ban, km 15'))
    expect(await screen.findByTestId('selected-row')).toBeTruthy()
    fireEvent.press(screen.getByRole('button', { name: /^Show on the map/ }))
    expect(lastCamera().zoom).toBeGreaterThan(whole.zoom)
})

test("the user's own move is not undone, and the buttons go on from it", async () => {
    await openResult()
    fireEvent(googleMap(), 'mapReady')
    mockMap.animateCamera.mockClear()
    mockMap.getCamera.mockResolvedValue({ center: { latitude: 52, longitude: 9 }, zoom: 8 })
    await act(async () => fireEvent(googleMap(), 'regionChangeComplete', {}, { isGesture: true }))
    expect(mockMap.animateCamera).not.toHaveBeenCalled()
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }))
    expect(lastCamera()).toMatchObject({ zoom: 9, center: { latitude: expect.closeTo(52) } })
    fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }))
    expect(lastCamera().zoom).toBe(8)
})

test('a map that does not load in 10 s offers a retry while the list works, and one that loads stays', async () => {
    jest.useFakeTimers({ advanceTimers: true })
    await openResult()
    await act(() => jest.advanceTimersByTimeAsync(10_000))
    expect(screen.queryByTestId('google-map')).toBeNull()
    expect(screen.getByText('A 4 at Düren')).toBeTruthy()

    fireEvent.press(screen.getByRole('button', { name: /Map not loaded/ }))
    fireEvent(googleMap(), 'mapLoaded')
    await act(() => jest.advanceTimersByTimeAsync(20_000))
    expect(googleMap()).toBeTruthy()
})

test("without a key Google's map is never mounted, and pulling the list checks again", async () => {
    mockHasKey = false
    await openResult()
    expect(screen.queryByTestId('google-map')).toBeNull()
    expect(screen.getByRole('button', { name: 'Vehicle ban, km 15' })).toBeTruthy()
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
    expect(backend.requestsTo('/route-check')).toHaveLength(2)
})
