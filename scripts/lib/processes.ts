import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'

import { areCoresBusy } from './cores.ts'
import { ROOT } from './paths.ts'

const running = new Set<ChildProcess>()

const stop = (signal: NodeJS.Signals): void => {
    const children = [...running]
    for (const child of children) child.kill(signal)
    void Promise.all(children.map((child) => once(child, 'exit'))).then(() => process.exit(children[0]?.exitCode ?? 1))
}
process.on('SIGINT', stop).on('SIGTERM', stop)

/** A child that is stopped with this script. */
export const launch = (command: string, args: string[], options: SpawnOptions = {}): ChildProcess => {
    const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options })
    running.add(child)
    return child.on('exit', () => running.delete(child))
}

export const exitCodeOf = async (child: ChildProcess): Promise<number> => {
    await once(child, 'close')
    return child.exitCode ?? 1
}

export const succeeds = async (command: string, args: string[], options?: SpawnOptions): Promise<boolean> =>
    (await exitCodeOf(launch(command, args, options))) === 0

// With Node's small default, compilers and linters spend a seventh of their time on short-lived garbage.
const ROOMY_HEAP = ['--min-semi-space-size=64', '--max-semi-space-size=64']

// V8's helper threads and inlining shorten a run on idle cores, for a tenth more work.
const THRIFTY = areCoresBusy ? ['--single-threaded', '--no-turbo-inlining'] : []

export const toolSucceeds = (script: string, args: string[], options?: SpawnOptions): Promise<boolean> =>
    succeeds(process.execPath, [...ROOMY_HEAP, ...THRIFTY, script, ...args], options)
