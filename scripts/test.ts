import { text } from 'node:stream/consumers'

import { buildBackend } from './lib/build-backend.ts'
import { type Check, LANES } from './lib/checks.ts'
import { exitCodeOf, launch } from './lib/processes.ts'

const SKIPPED = 77
const isCi = !['', '0', 'false'].includes(process.env.CI ?? '')

const runHere = async ({ needs = [], passes }: Check): Promise<number> => {
    for (const need of needs) {
        const missing = await need()
        if (missing === null) continue
        console.log(isCi ? `CI skips nothing, and there is ${missing}.` : `Skipped: ${missing}.`)
        return isCi ? 1 : SKIPPED
    }
    return (await passes().catch(console.error)) === true ? 0 : 1
}

/** In a process of its own, so that its output is printed in one piece. Gives its line of the summary. */
const runApart = async ({ name }: Check): Promise<string> => {
    const startMs = performance.now()
    const child = launch(process.execPath, ['scripts/run.js', 'test', name], { stdio: ['ignore', 'pipe', 'pipe'] })
    const printed = [child.stderr, child.stdout].flatMap((stream) => (stream === null ? [] : text(stream)))
    const [code, ...output] = await Promise.all([exitCodeOf(child), ...printed])
    console.log(`\n=== ${name}\n${output.join('')}`)
    const outcome = { 0: 'passed', [SKIPPED]: 'skipped' }[code] ?? 'FAILED'
    if (outcome === 'FAILED') process.exitCode = 1
    return `${name.padEnd(18)}${String(Math.round((performance.now() - startMs) / 1000)).padStart(4)} s  ${outcome}`
}

const runLane = async (checks: Check[]): Promise<string[]> => {
    const summary = []
    for (const check of checks) summary.push(await runApart(check))
    return summary
}

const wanted = process.argv.slice(2)
const names = LANES.flat().map(({ name }) => name)
if (!wanted.every((name) => names.includes(name))) {
    console.error(`The checks are: ${names.join(', ')}.`)
    process.exit(1)
}

const lanes = LANES.map((lane) => lane.filter(({ name }) => wanted.length === 0 || wanted.includes(name)))
const [first, ...others] = lanes.flat()
if (first !== undefined && others.length === 0) {
    process.exitCode = await runHere(first)
} else {
    // Once, before two lanes could both set about it.
    await buildBackend()
    console.log(`\n${(await Promise.all(lanes.map(runLane))).flat().join('\n')}`)
}
