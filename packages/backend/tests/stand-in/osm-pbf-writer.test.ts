import { join } from 'node:path'

import { createOSMStream } from 'osm-pbf-parser-node'
import { expect, test } from 'vitest'

import { writeOsmPbf } from '../../src/sources/stand-in/osm-pbf-writer.ts'
import { dirForTest } from '../support/index.ts'

test('another parser reads back what was written, over several blocks', async () => {
    const file = join(await dirForTest(), 'written.osm.pbf')
    const plain = Array.from({ length: 17_000 }, (_, index) => ({ id: index + 1, lat: 50, lon: index / 1000 - 8 }))
    const tagged = { id: 2 ** 33, lat: -50.5, lon: 6.25, tags: { name: 'Köln', place: 'city' } }
    const way = { id: 7, refs: [tagged.id, 1, 9000], tags: { highway: 'motorway', ref: 'A 1' } }
    await writeOsmPbf(file, { nodes: [...plain, tagged], ways: [way] })

    const read = []
    for await (const item of createOSMStream(file)) read.push(item)

    expect(read).toHaveLength(1 + plain.length + 2)
    expect(read[1]).toMatchObject({ id: 1, lat: 50, lon: -8 })
    expect(read.slice(-2)).toMatchObject([tagged, way])
})
