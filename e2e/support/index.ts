import { existsSync } from 'node:fs'

import type { BrowserContextOptions } from 'playwright-core'
import { afterAll, expect, onTestFinished } from 'vitest'

import { backendForFile } from '../../packages/backend/tests/support/index.ts'
import type { TestBackendOptions } from '../../packages/backend/tests/support/test-backend.ts'

import { launchChromium } from './chromium.ts'
import { newPhone, WEB_DIR } from './phone.ts'

export { movableClock, realData } from '../../packages/backend/tests/support/index.ts'
export { catchHandOffs, restartOffline } from './phone.ts'
export { drag, swipe } from './touch.ts'

/** Await it at the top of a test file, which gets a browser and a backend of its own. */
export const appForFile = async (options: TestBackendOptions = {}) => {
    if (!existsSync(WEB_DIR)) throw new Error(`No web build in ${WEB_DIR}: run "npm run build".`)
    const backend = await backendForFile({ ...options, webDir: WEB_DIR })
    const browser = await launchChromium()
    afterAll(() => browser.close())

    /** A fresh install. An error, a CSP violation or a request to another host fails the test. */
    const openApp = async (phone?: BrowserContextOptions) => {
        const { page, problems } = await newPhone(browser, backend.url, phone)
        onTestFinished(async () => {
            await page.context().close()
            if (options.feed === undefined) await backend.setSwitches({})
            expect(problems).toEqual([])
        })
        await page.goto('/')
        return page
    }
    return { backend, openApp }
}
