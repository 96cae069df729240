import { availableParallelism } from 'node:os'
import { text } from 'node:stream/consumers'

import PQueue from 'p-queue'

import { type Check, CHECKS } from './lib/checks.ts'
import { exitCodeOf, launch } from './lib/processes.ts'

const SKIPPED = 77
/** A check takes up to 3 GB of memory. */
const MOST_AT_ONCE = 4
const isCi = !['', '0', 'false'].includes(process.env.CI ?? '')

const runHere = async ({ needs = [], passes }: Check): Promise<number> => {
    const missing = (await Promise.all(needs.map((need) => need()))).find((each) => each !== null)
    if (missing !== undefined) {
        console.log(isCi ? `CI skips nothing, and there is ${missing}.` : `Skipped: ${missing}.`)
        return isCi ? 1 : SKIPPED
    }
    return (await passes().catch(console.error)) === true ? 0 : 1
}

/** In a process of its own, so that its output is printed in one piece. Gives its line of the summary. */
const runApart = async ({ name }: Check): Promise<string> => {
    const startMs = performance.now()
    const child = launch(process.execPath, ['scripts/run.js', 'test', name], {
        env: { ...process.env, MOTORWAY_CORES_ARE_BUSY: '1' },
        stdio: ['ignore', 'pipe', 'pipe'],
    })
    const printed = [child.stderr, child.stdout].flatMap((stream) => (stream === null ? [] : text(stream)))
    const [code, ...output] = await Promise.all([exitCodeOf(child), ...printed])
    console.log(`\n=== ${name}\n${output.join('')}`)
    const outcome = { 0: 'passed', [SKIPPED]: 'skipped' }[code] ?? 'FAILED'
    if (outcome === 'FAILED') process.exitCode = 1
    return `${name.padEnd(18)}${String(Math.round((performance.now() - startMs) / 1000)).padStart(4)} s  ${outcome}`
}

const wanted = process.argv.slice(2)
const names = CHECKS.map(({ name }) => name)
if (!wanted.every((name) => names.includes(name))) {
    console.error(`The checks are: ${names.join(', ')}.`)
    process.exit(1)
}

const checks = CHECKS.filter(({ name }) => wanted.length === 0 || wanted.includes(name))
const [first, ...others] = checks
if (first !== undefined && others.length === 0) {
    process.exitCode = await runHere(first)
} else {
    const queue = new PQueue({ concurrency: Math.min(availableParallelism(), MOST_AT_ONCE) })
    const summary = await Promise.all(checks.map((check) => queue.add(() => runApart(check))))
    console.log(`\n${summary.join('\n')}`)
}
