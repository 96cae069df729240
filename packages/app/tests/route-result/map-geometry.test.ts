import '../../src/i18n'

import { bearingText } from '../../src/components/map/bearing-text'
import { fitCamera, fromWorld, isInView, toScreen, toWorld, zoomBy } from '../../src/components/map/camera'
import { clusterMarkers } from '../../src/components/map/clusters'
import type { MapMarker } from '../../src/components/map/map-scene'
import { placeNames } from '../../src/components/map/place-names'
import { stretchOf } from '../../src/components/route-result/route-geometry'

const FRAME = { width: 360, height: 675, top: 60, bottom: 405 }
const HAMBURG = { lat: 53.55, lon: 9.99 }
const COLOGNE = { lat: 50.94, lon: 6.96 }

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
    const names = placeNames({ points, markers: [], route: [], hasButtons: true }, fitCamera(points, FRAME, 13), FRAME)
    expect(names.map(({ label }) => label)).toEqual(expect.arrayContaining(['Hamburg', 'Köln', stops[0].label]))
    const collisions = names.filter((one) =>
        names.some(
            (other) =>
                other !== one &&
                Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
                Math.abs(one.y - other.y) < (one.height + other.height) / 2
        )
    )
    expect(collisions).toEqual([])
})

test.each([
    ['Near Hamburg', HAMBURG],
    ['11 km north of Hamburg', { lat: 53.65, lon: 9.98 }],
    ['11 km south of Hamburg', { lat: 53.45, lon: 9.98 }],
    ['13 km west of Hamburg', { lat: 53.55, lon: 9.79 }],
    ['9 km south-east of Hamburg', { lat: 53.49, lon: 10.08 }],
])('%s', (text, position) => {
    expect(bearingText(position)).toBe(text)
})

describe('400 markers', () => {
    const markers = Array.from({ length: 400 }, (_, index): MapMarker => ({
        key: String(index),
        section: index === 250 ? 'closures' : 'roadworks',
        position: { lat: 51 + index / 160, lon: 8 },
        muted: false,
        describe: () => '',
    }))

    test('become a few that stand for all, with the closure on top', () => {
        const clusters = clusterMarkers(markers, 5)
        expect(clusters.length).toBeLessThan(5)
        expect(clusters.reduce((total, { count }) => total + count, 0)).toBe(400)
        expect(clusters.at(-1)).toMatchObject({ lead: { key: '250' }, other: { section: 'roadworks' } })
    })

    test('part when zoomed in, and never hide the selected one', () => {
        expect(clusterMarkers(markers, 14)).toHaveLength(400)
        expect(clusterMarkers(markers, 5, '249').at(-1)).toMatchObject({ lead: { key: '249' }, selected: true })
    })
})

test('a stretch is cut from the line by distance, also past repeated vertices and beyond the end', () => {
    const at = (lat: number) => ({ lat, lon: 8 })
    const line = { polyline: [50, 51, 51, 52].map(at), distanceM: 200 }
    expect(stretchOf(line, 50, 175)).toEqual([50.5, 51, 51, 51.75].map(at))
    expect(stretchOf(line, 150, 999).at(-1)).toEqual(at(52))
})
