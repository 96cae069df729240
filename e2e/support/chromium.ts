import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { type Browser, chromium } from 'playwright-core'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const findChromium = (): string | undefined =>
    process.env.MOTORWAY_TEST_BROWSER ??
    NAMES.flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, name))).find(existsSync)

export const launchChromium = (): Promise<Browser> => {
    const executablePath = findChromium()
    if (executablePath === undefined) throw new Error('No Chromium on PATH, and MOTORWAY_TEST_BROWSER is not set.')
    const quiet = ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic']
    return chromium.launch({ executablePath, args: ['--disable-gpu', '--no-first-run', ...quiet] })
}
