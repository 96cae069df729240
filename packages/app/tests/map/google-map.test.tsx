/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these factories above any import */
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { findingsOf } from '../../src/components/route-list/findings'
import { RouteMap } from '../../src/components/route-result/route-map'
import { Providers } from '../../src/providers'
import { theme } from '../../src/theme'
import { backend } from '../support/fake-backend'
import { network } from '../support/fake-network'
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

const MARKER = /Düren, km 15/
const onSelect = jest.fn()
const onChooseWay = jest.fn()
const { route, items } = tripMeeting([closureAt('Düren')])
const findings = findingsOf(items, Date.now()).met
const DETOUR = [route.polyline[0], { lat: 50.2, lon: 7.4 }]
const Stack = createNativeStackNavigator<{ Map: undefined; Cover: undefined }>()
const navigation = createNavigationContainerRef<{ Map: undefined; Cover: undefined }>()

const MapScreen = () => (
    <RouteMap
        tripId="trip"
        points={pointsThrough('Köln', 'Aachen')}
        route={route}
        otherWays={[{ polyline: DETOUR, onPress: onChooseWay }]}
        findings={findings}
        frame={{ width: 390, height: 800, top: 100, bottom: 470 }}
        focus={undefined}
        selectedKey={undefined}
        onSelect={onSelect}
    />
)

const openMap = async () => {
    render(
        <Providers>
            <NavigationContainer ref={navigation}>
                <Stack.Navigator>
                    <Stack.Screen name="Map" component={MapScreen} />
                    <Stack.Screen name="Cover" component={View} />
                </Stack.Navigator>
            </NavigationContainer>
        </Providers>
    )
    await act(async () => {})
}

beforeEach(() => {
    mockHasKey = true
    mockMap.animateCamera.mockClear()
})
afterEach(() => jest.useRealTimers())

test("Google's map gets our style, the lines and the markers, and is padded only once it is ready", async () => {
    await openMap()
    expect(googleMap().props).toMatchObject({ provider: 'google', mapPadding: undefined })
    expect(googleMap().props.customMapStyle[0].stylers).toEqual([{ color: theme.colors.map }])
    const colours = screen.getAllByTestId('polyline').map(({ props }) => props.strokeColor)
    expect(colours).toEqual(expect.arrayContaining([theme.colors.routeLine, theme.colors.closed]))
    expect(screen.getAllByTestId('marker').map(({ props }) => props.title ?? props.accessibilityLabel)).toEqual([
        'Köln',
        'Aachen',
        expect.stringMatching(MARKER),
    ])
    expect(screen.getByText(/OpenStreetMap/)).toBeTruthy()

    fireEvent(googleMap(), 'mapReady')
    expect(googleMap().props.mapPadding.bottom).toBeGreaterThan(googleMap().props.mapPadding.top)
    expect(lastCamera().center.latitude).toBeCloseTo(50.0625, 3)
})

test('a marker selects its finding, and another way can be tapped', async () => {
    await openMap()
    fireEvent.press(screen.getByLabelText(MARKER))
    expect(onSelect).toHaveBeenCalledWith(findings[0].key)
    fireEvent.press(screen.getAllByTestId('polyline').find(({ props }) => props.tappable)!)
    expect(onChooseWay).toHaveBeenCalledTimes(1)
})

test("the user's own move is not undone, and the buttons go on from it", async () => {
    await openMap()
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

test('a map that does not load in 10 s offers a retry over the drawn one, and one that loads stays', async () => {
    jest.useFakeTimers({ advanceTimers: true })
    await openMap()
    await act(() => jest.advanceTimersByTimeAsync(10_000))
    expect(screen.queryByTestId('google-map')).toBeNull()
    expect(screen.getByRole('button', { name: MARKER })).toBeTruthy()

    fireEvent.press(screen.getByRole('button', { name: /Map not loaded/ }))
    fireEvent(googleMap(), 'mapLoaded')
    await act(() => jest.advanceTimersByTimeAsync(20_000))
    expect(googleMap()).toBeTruthy()
})

test('the time limit does not run while the map is moved or covered', async () => {
    jest.useFakeTimers({ advanceTimers: true })
    await openMap()
    fireEvent(googleMap(), 'regionChangeStart', {}, { isGesture: true })
    await act(() => jest.advanceTimersByTimeAsync(11_000))
    fireEvent(googleMap(), 'regionChangeComplete', {}, { isGesture: false })
    act(() => navigation.navigate('Cover'))
    await act(() => jest.advanceTimersByTimeAsync(11_000))
    act(() => navigation.goBack())
    expect(googleMap()).toBeTruthy()
    await act(() => jest.advanceTimersByTimeAsync(10_000))
    expect(screen.queryByTestId('google-map')).toBeNull()
})

test("offline the drawn map takes the place of Google's, which returns with the connection", async () => {
    await openMap()
    await act(async () => network.setOnline(false))
    expect(screen.queryByTestId('google-map')).toBeNull()
    expect(screen.queryByText(/Map not loaded/)).toBeNull()
    await act(async () => network.setOnline(true))
    expect(googleMap()).toBeTruthy()
})

test("without a key Google's map is never mounted, and only the drawn one asks for roads", async () => {
    await openMap()
    expect(backend.requestsTo('/map-tiles')).toEqual([])
    mockHasKey = false
    await openMap()
    expect(screen.queryByTestId('google-map')).toBeNull()
    expect(backend.requestsTo('/map-tiles')).not.toEqual([])
})
