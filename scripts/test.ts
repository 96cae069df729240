import { type Check, CHECKS } from './lib/checks.ts'

const isCi = !['', '0', 'false'].includes(process.env.CI ?? '')

const outcomeOf = async ({ needs = [], passes }: Check): Promise<string> => {
    for (const need of needs) {
        const missing = await need()
        if (missing !== null) return isCi ? `FAILED, since CI skips nothing: ${missing}` : `skipped: ${missing}`
    }
    return (await passes().catch(console.error)) === true ? 'passed' : 'FAILED'
}

const wanted = process.argv.slice(2)
const names = CHECKS.map(({ name }) => name)
if (!wanted.every((name) => names.includes(name))) {
    console.error(`The checks are: ${names.join(', ')}.`)
    process.exit(1)
}

const summary = []
for (const check of CHECKS.filter(({ name }) => wanted.length === 0 || wanted.includes(name))) {
    console.log(`\n=== ${check.name}`)
    const startMs = Date.now()
    const outcome = await outcomeOf(check)
    if (outcome.startsWith('FAILED')) process.exitCode = 1
    summary.push(
        `${check.name.padEnd(18)}${String(Math.round((Date.now() - startMs) / 1000)).padStart(4)} s  ${outcome}`
    )
}
console.log(`\n${summary.join('\n')}`)
