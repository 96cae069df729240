import { resolve } from 'node:path'

const ROOT = resolve(import.meta.dirname, '../../../..')

/** A path inside the real maps, recordings and cases, which are other people's data and not in the repository. */
export const realData = (...parts: string[]): string =>
    resolve(ROOT, process.env.MOTORWAY_TEST_DATA ?? '../shared/data', ...parts)
