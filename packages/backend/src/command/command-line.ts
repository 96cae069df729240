import { parseArgs, type ParseArgsConfig } from 'node:util'

import { SetupFailure } from '../common/errors.ts'

import { FLAGS, type Flags, flagsSchema } from './flags.ts'

export type Command =
    { name: 'help' } | { name: 'version' } | { name: 'serve' | 'import' | 'check' | 'feedback'; flags: Flags }

const OPTIONS: ParseArgsConfig['options'] = {
    ...Object.fromEntries(FLAGS.map(({ name, value }) => [name, { type: value === undefined ? 'boolean' : 'string' }])),
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
}

const parse = (args: string[]): { values: Record<string, unknown>; positionals: string[] } => {
    try {
        return parseArgs({ args, options: OPTIONS, allowPositionals: true })
    } catch (error) {
        throw new SetupFailure(`${(error as Error).message.split(/\.\s/)[0]}. See --help.`)
    }
}

const readFlags = (given: Record<string, unknown>, environment: NodeJS.ProcessEnv): Flags => {
    const settings = FLAGS.flatMap(({ name, variable }) => {
        if (name in given) return [{ name, origin: `--${name}`, text: String(given[name]) }]
        const text = environment[variable] ?? ''
        const overruled = 'sample' in given && (name === 'map' || name === 'feed')
        return text === '' || overruled ? [] : [{ name, origin: variable, text }]
    })
    const result = flagsSchema.safeParse(Object.fromEntries(settings.map(({ name, text }) => [name, text])))
    if (result.success) return result.data

    const [issue] = result.error.issues
    const wrong = settings.find(({ name }) => name === issue?.path[0])
    throw new SetupFailure(`${wrong?.origin}: ${JSON.stringify(wrong?.text)} ${issue?.message}.`)
}

/** A flag wins over its environment variable. */
export const readCommand = (args: string[], environment: NodeJS.ProcessEnv): Command => {
    const { values, positionals } = parse(args)
    if ('help' in values) return { name: 'help' }
    if ('version' in values) return { name: 'version' }

    const name = positionals.join(' ')
    if (name === '') return { name: 'serve', flags: readFlags(values, environment) }
    if (name === 'import' || name === 'check' || name === 'feedback')
        return { name, flags: readFlags(values, environment) }
    throw new SetupFailure(`Unexpected ${JSON.stringify(name)}. With npm, flags follow "npm start --". See --help.`)
}
