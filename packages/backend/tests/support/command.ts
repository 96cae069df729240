import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'

import { onTestFinished } from 'vitest'

import { apiClient } from './api-client.ts'

export const ROOT = resolve(import.meta.dirname, '../../../..')
// Built before the run. It starts several times faster than the source does.
const BUILT = [process.execPath, 'dist/server.mjs']

interface CommandOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
    command?: string[]
}

// A developer's own settings and the surrounding npm run must not reach the command.
const cleanEnvironment = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(MOTORWAY|npm)_/.test(name))
)

/** The command as a process of its own, killed at the latest when the test ends. */
const spawnCommand = (args: string[], { command = BUILT, cwd = ROOT, env }: CommandOptions = {}) => {
    const [file, ...before] = command
    const child = spawn(file, [...before, ...args], { cwd, env: { ...cleanEnvironment, ...env } })
    const output = { stdout: '', stderr: '' }
    child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text))
    child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text))
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }))
    const stop = (signal: NodeJS.Signals) => {
        child.kill(signal)
        return ended
    }
    onTestFinished(async () => void (await stop('SIGKILL')))
    return { child, output, ended, stop }
}

export const runCommand = (args: string[], options?: CommandOptions) => spawnCommand(args, options).ended

/** Resolves once the command has printed its address. */
export const serveCommand = async (args: string[], options?: CommandOptions) => {
    const { child, output, ended, stop } = spawnCommand(['--port', '0', ...args], options)
    const url = await new Promise<string>((found, failed) => {
        child.stdout.on('data', () => {
            const [, address] = /Listening on (\S+)\n/.exec(output.stdout) ?? []
            if (address) found(address)
        })
        ended.then(({ stderr }) => failed(new Error(`The command ended: ${stderr}`)))
    })
    return { ...apiClient(url), output, stop }
}
