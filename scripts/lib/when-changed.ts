import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'

import { exclusively } from './exclusively.ts'
import { ROOT } from './paths.ts'

const COMMON_SOURCES = ['package.json', 'package-lock.json', 'scripts/lib', 'packages/shared/src']
const NOT_SOURCES = /^(\..*|node_modules|dist|tests|android|ios)$/

const filesIn = (path: string): string[] =>
    statSync(path).isDirectory()
        ? readdirSync(path).flatMap((name) => (NOT_SOURCES.test(name) ? [] : filesIn(join(path, name))))
        : [path]

/** Builds `output` unless it was last built, to the end, from the same sources. */
export const whenChanged = async (output: string, sources: string[], build: () => Promise<void>): Promise<void> => {
    const hash = createHash('sha256')
    for (const file of [...COMMON_SOURCES, ...sources].flatMap((source) => filesIn(join(ROOT, source)))) {
        hash.update(file.slice(ROOT.length)).update(readFileSync(file))
    }
    const digest = hash.digest('hex')
    const stamp = `${output}.stamp`

    await exclusively(basename(output), async () => {
        if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return
        rmSync(stamp, { force: true })
        await build()
        writeFileSync(stamp, digest)
    })
}
