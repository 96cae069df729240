import { expect, test } from 'vitest'

import { openDrawing } from '../../src/sources/map/drawing/drawing.ts'

test("a tile that a flood has asked for is drawn in its next asker's turn, and the rest not once the flood has left", async () => {
    const drawn = []
    const engine = { tile: async ({ tile }) => (drawn.push(tile.x), Buffer.alloc(0)) }
    const drawing = openDrawing({ router: { engineFor: () => engine }, places: { townsIn: () => [] }, tilesFile: '' })
    const ask = (x, client, { signal } = new AbortController()) =>
        drawing.tile({ z: 9, x, y: 0 }, { client, signal, charge: () => {} })
    const leaving = new AbortController()
    const flood = Promise.allSettled(Array.from({ length: 20 }, (_, x) => ask(x, 'a', leaving)))

    expect(await ask(19, 'b')).toMatchObject({ x: 19 })
    leaving.abort()
    await flood

    expect(drawn.indexOf(19)).toBeLessThan(3)
    expect(drawn.length).toBeLessThan(5)
})
