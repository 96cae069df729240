import type { OsmTags } from '../../src/sources/stand-in/osm-pbf-writer.ts'
import { drawMap } from '../map/invented-map.ts'

/** Each road runs east for 20 km along a latitude of its own. */
export const TAGGED_ROADS = {
    unlimited: { lat: 50, tags: { highway: 'motorway', ref: 'A 901', maxspeed: 'none' } },
    limit120: { lat: 50.1, tags: { highway: 'motorway', ref: 'A 902', maxspeed: '120' } },
    limit60: { lat: 50.2, tags: { highway: 'motorway', ref: 'A 903', maxspeed: '60' } },
    ferry: { lat: 50.3, tags: { route: 'ferry', motorcar: 'yes', duration: '00:50' } },
    nightBan: { lat: 50.4, tags: { highway: 'primary', 'motor_vehicle:conditional': 'no @ (22:00-06:00)' } },
} satisfies Record<string, { lat: number; tags: OsmTags }>

const LONS = Array.from({ length: 17 }, (_, step) => 8 + step * 0.02)

export const endsOf = ({ lat }: { lat: number }) => [8.001, 8.319].map((lon) => ({ lat, lon }))

/** The A 904 has carriageways 17 m apart, with a junction every 1.4 km to the B 904 beside it. */
export const DUAL = {
    eastLat: 51,
    westLat: 51.00015,
    junctions: Array.from({ length: 150 }, (_, step) => 8 + step * 0.02),
}

const drawDualCarriageway = ({ node, way }: ReturnType<typeof drawMap>) => {
    const nodesAlong = (lat: number) => DUAL.junctions.map((lon) => node([lat, lon]))
    const [east, west, beside] = [DUAL.eastLat, DUAL.westLat, 50.99].map(nodesAlong)
    const motorway = { highway: 'motorway', ref: 'A 904', oneway: 'yes' }
    way(east, motorway)
    way(west.toReversed(), motorway)
    way(beside, { highway: 'primary', ref: 'B 904' })
    DUAL.junctions.forEach((lon, at) => {
        const slipRoad = { highway: 'motorway_link', oneway: 'no' }
        way([east[at], beside[at]], slipRoad)
        way([west[at], node([51.005, lon + 0.002]), beside[at]], slipRoad)
    })
}

export const saveTaggedRoads = (file: string) => {
    const map = drawMap()
    const { node, way, save } = map
    drawDualCarriageway(map)
    node([50, 7.9], { place: 'town', name: 'Westheim' })
    for (const { lat, tags } of Object.values(TAGGED_ROADS)) {
        const nodes = LONS.map((lon) => node([lat, lon]))
        const approach = 'ref' in tags ? tags : { highway: 'primary' }
        way(nodes.slice(0, 2), approach)
        // In pieces, so that the builder lays shortcuts over them.
        for (let at = 1; at < 15; at += 2) way(nodes.slice(at, at + 3), tags)
        way(nodes.slice(15), approach)
    }
    return save(file)
}
