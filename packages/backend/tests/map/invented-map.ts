import { appendFile } from 'node:fs/promises'

import { PbfWriter } from 'pbf'

import { type OsmNode, type OsmTags, type OsmWay, writeOsmPbf } from '../../src/sources/stand-in/osm-pbf-writer.ts'

type Spot = [lat: number, lon: number]

/** Node ids passed 2^32 long ago. */
const FIRST_NODE_ID = 9_000_000_000

/** The writer has no relations, so this is a block by hand, and uncompressed as the format also allows. */
const multipolygonBlock = (outerWay: number, tags: OsmTags) => {
    const encode = (write: (pbf: PbfWriter) => void) => {
        const pbf = new PbfWriter()
        write(pbf)
        return pbf.finish()
    }
    const strings = ['', 'outer', ...Object.entries(tags).flat()]
    const keys = Object.keys(tags).map((_, index) => 2 + 2 * index)
    const relation = encode((pbf) => {
        pbf.writeVarintField(1, outerWay)
        pbf.writePackedVarint(2, keys)
        pbf.writePackedVarint(
            3,
            keys.map((key) => key + 1)
        )
        pbf.writePackedVarint(8, [1])
        pbf.writePackedSVarint(9, [outerWay])
        pbf.writePackedVarint(10, [1])
    })
    const block = encode((pbf) => {
        pbf.writeBytesField(
            1,
            encode((table) => strings.forEach((text) => table.writeStringField(1, text)))
        )
        pbf.writeBytesField(
            2,
            encode((group) => group.writeBytesField(4, relation))
        )
    })
    const blob = encode((pbf) => pbf.writeBytesField(1, block))
    const header = encode((pbf) => {
        pbf.writeStringField(1, 'OSMData')
        pbf.writeVarintField(3, blob.length)
    })
    return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob])
}

export const drawMap = () => {
    const nodes: OsmNode[] = []
    const ways: OsmWay[] = []
    const relations: Buffer[] = []
    const node = ([lat, lon]: Spot, tags?: OsmTags) =>
        FIRST_NODE_ID + nodes.push({ id: FIRST_NODE_ID + nodes.length + 1, lat, lon, tags })
    const way = (refs: number[], tags: OsmTags) => ways.push({ id: ways.length + 1, refs, tags })
    const outline = ([lat, lon]: Spot, size: number, tags: OsmTags) => {
        const corners = [
            [-1, -1],
            [-1, 1],
            [1, 1],
            [1, -1],
        ].map(([y, x]) => node([lat + y * size, lon + x * size]))
        return way([...corners, corners[0]], tags)
    }
    return {
        node,
        way,
        outline,
        road: ([lat, lon]: Spot, tags: OsmTags) =>
            way(
                [-0.002, 0, 0.002].map((step) => node([lat, lon + step])),
                { highway: 'residential', ...tags }
            ),
        multipolygon: (centre: Spot, size: number, tags: OsmTags) =>
            relations.push(multipolygonBlock(outline(centre, size, {}), { type: 'multipolygon', ...tags })),
        save: async (file: string) => {
            await writeOsmPbf(file, { nodes, ways })
            await appendFile(file, Buffer.concat(relations))
            return file
        },
    }
}

export const saveOneTown = (file: string, name: string) => {
    const map = drawMap()
    map.node([50, 8], { place: 'town', name })
    map.road([50, 8], { name: 'Dorfstraße' })
    return map.save(file)
}
