import type { Road } from '@motorway-traffic/shared'
import Fuse from 'fuse.js'

/** "A7", "a 7", "7" and "Autobahn 7" all give A 7 first, then A 70 and its like. */
export const searchRoads = (roads: readonly Road[], typed: string): readonly Road[] => {
    const number = typed.replace(/[\s.-]/g, '').replace(/^(autobahn|motorway|bab|a)?0*/i, '')
    if (number === '') return roads
    // No slips are forgiven: a number that is nearly right is another motorway.
    return new Fuse(roads, { keys: ['id'], threshold: 0 }).search(`A${number}`).map(({ item }) => item)
}
