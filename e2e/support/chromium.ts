import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import type { Browser } from 'playwright-core'

import { areCoresBusy } from '../../scripts/lib/cores.ts'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const QUIET = ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic']

const FEATURES_OFF = [
    // Each new window would load two pages for its address bar, which cost half as much as the app's first route check.
    ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
    // Each test would leave a process that was started in advance and never used.
    'SpareRendererForSitePerProcess',
    // This list replaces Playwright's, in which these keep the browser from calling out or holding back input.
    ...['AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
    ...['HttpsUpgrades', 'PaintHolding'],
]

// A test's page is closed before optimising its code has paid off.
const THRIFTY = areCoresBusy ? ['--js-flags=--no-turbofan --no-maglev --single-threaded-gc'] : []

export const findChromium = (): string | undefined =>
    process.env.MOTORWAY_TEST_BROWSER ??
    NAMES.flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, name))).find(existsSync)

export const launchChromium = async (): Promise<Browser> => {
    const executablePath = findChromium()
    if (executablePath === undefined) throw new Error('No Chromium on PATH, and MOTORWAY_TEST_BROWSER is not set.')
    const { chromium } = await import('playwright-core')
    return chromium.launch({
        executablePath,
        args: ['--disable-gpu', '--no-first-run', ...QUIET, ...THRIFTY, `--disable-features=${FEATURES_OFF.join()}`],
    })
}
