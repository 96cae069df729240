import '../../src/i18n'

import { fromWorld, type LatLon, OVERVIEW_TILE, tileKey, toWorld } from '@motorway-traffic/shared'

import { buttonsArea, overlap, squareAt } from '../../src/components/map/areas'
import { bearingText } from '../../src/components/map/bearing-text'
import { fitCamera, fromScreen, isInView, toScreen, zoomBy } from '../../src/components/map/camera'
import { clusterMarkers } from '../../src/components/map/clusters'
import type { MapLine, MapMarker } from '../../src/components/map/map-scene'
import { lineAt, zoomAlong } from '../../src/components/map/near-lines'
import { placeNames } from '../../src/components/map/place-names'
import { levelFor, squaresInView, tilesFor } from '../../src/components/map/tiles-in-view'
import { stretchOf } from '../../src/components/route-result/route-geometry'

import { tileWith } from './invented-tile'

const FRAME = { width: 360, height: 675, top: 60, bottom: 405 }
const HAMBURG = { lat: 53.55, lon: 9.99 }
const COLOGNE = { lat: 50.94, lon: 6.96 }

const BUTTONS = buttonsArea(FRAME, 3)
const OVERVIEW = tileWith(OVERVIEW_TILE, {
    Hamburg: [HAMBURG, 3],
    Köln: [COLOGNE, 3],
    Soltau: [{ lat: 52.99, lon: 9.84 }, 7.5],
})

const markerAt = (position: LatLon, key = 'one'): MapMarker => ({
    key,
    section: 'roadworks',
    position,
    muted: false,
    describe: () => '',
})

const near = (values: Record<string, number>) =>
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, expect.closeTo(value, 5)]))

test('a route is fitted into the part that the sheet leaves visible', () => {
    const camera = fitCamera([HAMBURG, COLOGNE], FRAME, 13)
    const [north, south] = [HAMBURG, COLOGNE].map((end) => toScreen(toWorld(end), camera, FRAME))
    expect(isInView(north, FRAME) && isInView(south, FRAME)).toBe(true)
    expect(south.y - north.y).toBeGreaterThan(140)
})

test('a single point gets the closest zoom', () => {
    const camera = fitCamera([HAMBURG], FRAME, 13)
    expect({ ...fromWorld(camera), zoom: camera.zoom }).toEqual(near({ ...HAMBURG, zoom: 13 }))
})

test('zooming keeps the place under the fingers', () => {
    const camera = fitCamera([HAMBURG, COLOGNE], FRAME, 13)
    const fingers = toScreen(toWorld(COLOGNE), camera, FRAME)
    expect(toScreen(toWorld(COLOGNE), zoomBy(camera, 2.3, FRAME, fingers), FRAME)).toEqual(near({ ...fingers }))
})

test('stops that crowd together give way, and start and destination keep their names', () => {
    const stops = [1, 2, 3, 4, 5].map((step) => ({ lat: 52 + step / 100, lon: 8.5, label: `A stop numbered ${step}` }))
    const points = [{ ...HAMBURG, label: 'Hamburg' }, ...stops, { ...COLOGNE, label: 'Köln' }]
    const names = placeNames(
        { points, markers: [], lines: [], tiles: [] },
        { camera: fitCamera(points, FRAME, 13), frame: FRAME }
    )
    expect(names.map(({ text }) => text)).toEqual(expect.arrayContaining(['Hamburg', 'Köln', stops[0].label]))
    expect(names.filter((one) => names.some((other) => other !== one && overlap(one, other)))).toEqual([])
})

test("a town is named from its zoom on, and not again beside the route's point of that name", () => {
    const namesAt = (zoom: number) =>
        placeNames(
            {
                points: [{ ...HAMBURG, label: 'Hamburg' }],
                markers: [],
                lines: [],
                tiles: [{ tile: OVERVIEW, squares: [OVERVIEW_TILE] }],
            },
            { camera: { ...toWorld({ lat: 53.25, lon: 10 }), zoom }, frame: FRAME }
        ).map(({ text }) => text)
    expect([namesAt(7), namesAt(7.6)]).toEqual([['Hamburg'], ['Hamburg', 'Soltau']])
})

test('the zoom button keeps a route in view that bends round the middle, unless the user has left it', () => {
    const route = [HAMBURG, { lat: COLOGNE.lat, lon: HAMBURG.lon }, COLOGNE]
    let camera = fitCamera(route, FRAME, 13)
    for (let tap = 0; tap < 8; tap += 1) camera = zoomAlong(route, camera, 1, FRAME)
    const { lat, lon } = fromWorld(camera)
    expect(Math.min(Math.abs(lon - HAMBURG.lon), Math.abs(lat - COLOGNE.lat))).toBeLessThan(0.005)

    const away = { ...toWorld({ lat: 48, lon: 12 }), zoom: 9 }
    expect(zoomAlong(route, away, 1, FRAME)).toEqual({ ...away, zoom: 10 })
})

test('a tap finds another way between its vertices, but not where the route runs on it', () => {
    const fork = { lat: 52, lon: HAMBURG.lon }
    const other: MapLine = { kind: 'other', positions: [HAMBURG, fork, { lat: 50, lon: HAMBURG.lon }] }
    const route: MapLine = { kind: 'route', positions: [HAMBURG, fork, COLOGNE] }
    const tapped = [51, 53, 49].map((lat) => lineAt([other, route], toWorld({ lat, lon: 10.05 }), 7))
    expect(tapped).toEqual([other, route, undefined])
})

test('markers step aside from the start and the buttons, but not on a still map', () => {
    const camera = { ...toWorld(HAMBURG), zoom: 9 }
    const byTheButtons = fromWorld(fromScreen({ x: BUTTONS.x - 30, y: BUTTONS.y }, camera, FRAME))
    const scene = {
        extent: [],
        points: [{ ...HAMBURG, label: '' }],
        markers: [markerAt(HAMBURG), markerAt(byTheButtons, 'two')],
    }
    const start = toScreen(camera, camera, FRAME)
    const covering = (buttons?: (typeof BUTTONS)[]) =>
        clusterMarkers(scene, { camera, frame: FRAME, buttons }).map((cluster) => {
            const at = toScreen(cluster, camera, FRAME)
            return Math.hypot(at.x - start.x, at.y - start.y) < 26 || overlap(squareAt(at, 48), BUTTONS)
        })
    expect([covering([BUTTONS]), covering()]).toEqual([
        [false, false],
        [true, true],
    ])
})

test('a marker at the start moves along the route, if that leads clear', () => {
    const extent = Array.from({ length: 100 }, (_, step) => ({ ...HAMBURG, lon: HAMBURG.lon - step / 500 }))
    const scene = { extent, points: [{ ...HAMBURG, label: '' }], markers: [markerAt(HAMBURG)] }
    const [cluster] = clusterMarkers(scene, { camera: { ...toWorld(HAMBURG), zoom: 9 }, frame: FRAME, buttons: [] })
    expect(fromWorld(cluster)).toEqual({
        lat: expect.closeTo(HAMBURG.lat, 5),
        lon: expect.closeTo(HAMBURG.lon - 0.09, 1),
    })
})

test('no view needs more than six tiles, on a phone or a large screen', () => {
    for (const frame of [FRAME, { width: 2560, height: 1440, top: 0, bottom: 0 }]) {
        for (let zoom = 3; zoom <= 16; zoom += 0.25) {
            const camera = { ...toWorld(COLOGNE), zoom }
            expect(squaresInView(levelFor(camera, frame), camera, frame).length).toBeLessThanOrEqual(6)
        }
    }
    expect([7.9, 8, 12.5, 16].map((zoom) => levelFor({ ...toWorld(COLOGNE), zoom }, FRAME))).toEqual([4, 7, 11, 13])
})

test('a wider tile, or else the overview, stands in for one that has not come', () => {
    const [own, wider] = [tileWith({ z: 9, x: 264, y: 170 }), tileWith({ z: 8, x: 132, y: 85 })]
    const held = Object.fromEntries([OVERVIEW, own, wider].map((tile) => [tileKey(tile), tile]))
    const squares = [264, 265, 266].map((x) => ({ z: 9, x, y: 170 }))
    expect(tilesFor(held, squares)).toEqual(
        [own, wider, OVERVIEW].map((tile, at) => ({ tile, squares: [squares[at]] }))
    )
})

test.each([
    ['Near Hamburg', HAMBURG],
    ['11 km north of Hamburg', { lat: 53.65, lon: 9.98 }],
    ['11 km south of Hamburg', { lat: 53.45, lon: 9.98 }],
    ['13 km west of Hamburg', { lat: 53.55, lon: 9.79 }],
    ['9 km south-east of Hamburg', { lat: 53.49, lon: 10.08 }],
])('%s', (text, position) => {
    expect(bearingText(position, OVERVIEW)).toBe(text)
})

describe('400 markers', () => {
    const markers = Array.from({ length: 400 }, (_, index): MapMarker => ({
        ...markerAt({ lat: 51 + index / 160, lon: 8 }, String(index)),
        section: index === 250 ? 'closures' : 'roadworks',
    }))
    const clustersAt = (zoom: number, selectedKey?: string) =>
        clusterMarkers(
            { extent: [], markers, points: [] },
            { camera: { ...toWorld(COLOGNE), zoom }, frame: FRAME },
            selectedKey
        )

    test('become a few that stand for all, with the closure on top', () => {
        const clusters = clustersAt(5)
        expect(clusters.length).toBeLessThan(5)
        expect(clusters.reduce((total, { count }) => total + count, 0)).toBe(400)
        expect(clusters.at(-1)).toMatchObject({ lead: { key: '250' }, other: { section: 'roadworks' } })
    })

    test('part when zoomed in, and never hide the selected one', () => {
        expect(clustersAt(14)).toHaveLength(400)
        expect(clustersAt(5, '249').at(-1)).toMatchObject({ lead: { key: '249' }, selected: true })
    })
})

test('a stretch is cut from the line by distance, also past repeated vertices and beyond the end', () => {
    const at = (lat: number) => ({ lat, lon: 8 })
    const line = { polyline: [50, 51, 51, 52].map(at), distanceM: 200 }
    expect(stretchOf(line, 50, 175)).toEqual([50.5, 51, 51, 51.75].map(at))
    expect(stretchOf(line, 150, 999).at(-1)).toEqual(at(52))
})
