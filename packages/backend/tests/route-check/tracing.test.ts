import { join } from 'node:path'

import { measurePath, positionAt } from '@motorway-traffic/shared'
import { Actor } from '@valhallajs/valhallajs'
import { expect, test } from 'vitest'

import { measureRoute, secondsAt } from '../../src/modules/route-check/geometry/route-line.ts'
import { findImportedMap } from '../../src/sources/map/import/map-folder.ts'
import { engineConfig } from '../../src/sources/map/routing/engine-config.ts'
import { searchBetween } from '../../src/sources/map/routing/find-leg.ts'
import { toThroughLocation } from '../../src/sources/map/routing/locations.ts'
import { joinLegs } from '../../src/sources/map/routing/route.ts'
import { decodeShape, piecesOf } from '../../src/sources/map/routing/shape.ts'
import { traceLeg } from '../../src/sources/map/routing/trace-leg.ts'
import { pointOf } from '../stand-in/trips.ts'
import { preparedDataDir } from '../support/data-dirs.ts'

const map = await findImportedMap(join(await preparedDataDir(), 'stand-in-map'))
const engine = new Actor(engineConfig(map.tilesFile))
const [{ shape }] = await searchBetween(engine, ['Köln', 'Berlin'].map(pointOf))

const lineBy = async (tracer) => measureRoute(joinLegs([await traceLeg(tracer, shape)]))

/** The engine, but by these methods it traces only the first 20 m of whatever includes the leg's end. */
const stoppingShort = (methods: string[], snappedM = []) => ({
    traceAttributes: (query) => {
        const track = decodeShape(query.encoded_polyline).path
        if (query.shape_match === 'map_snap') snappedM.push(track.lengthM)
        const stopsShort = methods.includes(query.shape_match) && track.lons.at(-1) === shape.path.lons.at(-1)
        const start = [0, 20].map((atM) => positionAt(track, atM))
        return engine.traceAttributes(stopsShort ? { ...query, encoded_polyline: undefined, shape: start } : query)
    },
})

test('where walking stops short, only a short piece is snapped, and roads and times stay the same', async () => {
    const snappedM = []
    const [whole, pieced] = await Promise.all([engine, stoppingShort(['edge_walk'], snappedM)].map(lineBy))

    expect(snappedM.map((lengthM) => lengthM < 5000)).toEqual([true])
    expect(pieced.roads).toEqual(whole.roads)
    expect(pieced.track.lengthM).toBeCloseTo(whole.track.lengthM, -2)
    for (const atM of [100_000, 400_000, whole.track.lengthM]) {
        expect(Math.abs(secondsAt(pieced, atM) - secondsAt(whole, atM))).toBeLessThan(30)
    }
})

test('a through point on the route leaves its line as it is, so that it is walked in one go', async () => {
    const through = toThroughLocation(positionAt(shape.path, 123_456))
    const [found] = await searchBetween(engine, [pointOf('Köln'), through, pointOf('Berlin')])
    expect(found.shape.encoded).toBe(shape.encoded)
})

test('a route that cannot be traced to its end is a failure, not a shorter route', async () => {
    await expect(lineBy(stoppingShort(['edge_walk', 'map_snap']))).rejects.toThrow('could not be traced')
})

test('a trace that goes further than the route is not taken for it', async () => {
    const [, secondHalf] = piecesOf(shape, 2)
    const overshooting = {
        traceAttributes: (query) =>
            engine.traceAttributes(
                query.encoded_polyline === secondHalf.encoded ? { ...query, encoded_polyline: shape.encoded } : query
            ),
    }

    const { path } = await traceLeg(overshooting, secondHalf)

    expect(measurePath(path).lengthM).toBeCloseTo(secondHalf.path.lengthM, -2)
})
