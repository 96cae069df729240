import {
    fromWorld,
    type LatLon,
    type MapLabel,
    roadDisplayName,
    type TileGrid,
    tileToWorld,
    toWorld,
    worldToTile,
    type Xy,
} from '@motorway-traffic/shared'

import type { NearbyPlaces } from '../places/nearby.ts'

import { type DrawingEngine, motorwaysAt } from './engine-roads.ts'
import { lineLength, pointsAlong } from './lines.ts'

const TOWNS_CONSIDERED = 3000
/** A motorway of one digit crosses the country, one of two a region, and one of three a town. */
const SIGN_ZOOM_BY_DIGITS = [0, 4.5, 6.5, 8.5]

export interface LabelRoom {
    grid: TileGrid
    /** The closest zoom at which the tile is shown. */
    untilZoom: number
    /** Only the most important label of each square this wide is sent. */
    spacing: number
}

/** Cities of a quarter of a million show from zoom 5, and each level nearer adds those of 40 % of that size. */
const zoomFor = (importance: number): number => Math.round((8 - importance) * 25) / 10

const labelAt = (grid: TileGrid, place: LatLon, text: string, fromZoom: number): MapLabel => {
    const { x, y } = worldToTile(grid, toWorld(place))
    return { text, x: Math.round(x), y: Math.round(y), fromZoom }
}

const withinRoom = (labels: MapLabel[], { grid, untilZoom, spacing }: LabelRoom): MapLabel[] => {
    const taken = new Set<string>()
    return labels
        .filter(({ x, y, fromZoom }) => fromZoom < untilZoom && Math.min(x, y) >= 0 && Math.max(x, y) < grid.size)
        .sort((first, second) => first.fromZoom - second.fromZoom)
        .filter(({ x, y }) => {
            const square = `${Math.floor(x / spacing)} ${Math.floor(y / spacing)}`
            if (taken.has(square)) return false
            taken.add(square)
            return true
        })
}

export const townLabels = (places: Pick<NearbyPlaces, 'townsIn'>, room: LabelRoom): MapLabel[] => {
    const corner = (at: number): LatLon => fromWorld(tileToWorld(room.grid, { x: at, y: at }))
    const [{ lat: north, lon: west }, { lat: south, lon: east }] = [corner(0), corner(room.grid.size)]
    const towns = places.townsIn({ west, south, east, north }, TOWNS_CONSIDERED)
    return withinRoom(
        towns.map((town) => labelAt(room.grid, town, town.label, zoomFor(town.importance))),
        room
    )
}

export const signLabels = async (engine: DrawingEngine, motorways: Xy[][], room: LabelRoom): Promise<MapLabel[]> => {
    const places = motorways
        .filter((line) => lineLength(line) > room.spacing / 2)
        .flatMap((line) => pointsAlong(line, 2 * room.spacing))
        .map((point) => fromWorld(tileToWorld(room.grid, point)))
    const signs = (await motorwaysAt(engine, places)).map(({ roadId, ...place }) => {
        const digits = roadId.replace(/\D/g, '').length
        return labelAt(room.grid, place, roadDisplayName(roadId), SIGN_ZOOM_BY_DIGITS[digits] ?? Infinity)
    })
    return withinRoom(signs, room)
}
