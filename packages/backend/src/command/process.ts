import { explained } from './explained.ts'

/** Call it before importing what needs them, so that an unsupported platform gets one line and not a stack trace. */
export const loadNativeParts = (): Promise<unknown> =>
    explained('This needs Linux with glibc (x64 or arm64), macOS on Apple silicon, or WSL on Windows', () =>
        Promise.all([import('@valhallajs/valhallajs'), import('libsql')])
    )

// The handlers stay on: Ctrl-C under npm arrives twice, from the terminal and from npm.
export const stopSignal = (): AbortSignal => {
    const stop = new AbortController()
    for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stop.abort())
    return stop.signal
}
