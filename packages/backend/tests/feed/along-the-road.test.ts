import { expect, it } from 'vitest'

import { alongTheRoad } from '../../src/modules/roads/along-the-road.ts'

it('puts the longest list that is allowed in order along a bend', () => {
    const COUNT = 20_000
    const entries = Array.from({ length: COUNT }, (_, index) => {
        const place = (index * 7919) % COUNT
        const angle = (place / COUNT) * Math.PI
        return {
            section: 'roadworks',
            item: { place, roadId: 'A2', lat: 51 + Math.sin(angle), lon: 10 - Math.cos(angle) },
        }
    })
    const misplacedBy = alongTheRoad(entries).map(({ item }, index) => Math.abs(item.place - index))
    expect(misplacedBy).toHaveLength(COUNT)
    expect(Math.max(...misplacedBy)).toBeLessThan(3)
})
