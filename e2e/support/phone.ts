import { join, resolve } from 'node:path'

import type { Browser, BrowserContextOptions, Page } from 'playwright-core'

export const WEB_DIR = resolve(import.meta.dirname, '../..', process.env.MOTORWAY_WEB_DIR ?? 'dist/web')

const PHONE: BrowserContextOptions = {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    // Not Berlin, so that a time shown in the device's own zone fails.
    timezoneId: 'America/New_York',
}

/** A freshly installed app's page, still blank, and a growing list of what must never happen in it. */
export const newPhone = async (browser: Browser, backendUrl: string, options: BrowserContextOptions = {}) => {
    const context = await browser.newContext({ ...PHONE, baseURL: backendUrl, ...options })
    const problems: string[] = []
    context.setDefaultTimeout(20_000)
    context.on('weberror', (error) => problems.push(`Page error: ${error.error().stack}`))
    // React only logs an error that a screen's guard has caught.
    context.on('console', (message) => {
        const isFailedRequest = message.text().startsWith('Failed to load resource')
        if (message.type() === 'error' && !isFailedRequest) problems.push(`Logged error: ${message.text()}`)
    })
    await context.exposeFunction('reportViolation', (what: string) => problems.push(`CSP violation: ${what}`))
    await context.addInitScript(
        `addEventListener('securitypolicyviolation', (e) => reportViolation(e.violatedDirective + ' ' + e.blockedURI))`
    )
    await context.route(
        (url) => url.origin !== backendUrl,
        (route) => {
            problems.push(`Request to another host: ${route.request().url()}`)
            return route.abort()
        }
    )
    return { page: await context.newPage(), problems }
}

/** Collects the addresses that the app opens elsewhere. The answer 204 leaves the app where it is. */
export const catchHandOffs = async (page: Page): Promise<string[]> => {
    const { origin } = new URL(page.url())
    const opened: string[] = []
    await page.context().route(
        (url) => url.origin !== origin,
        (route) => {
            if (!route.request().isNavigationRequest()) return route.fallback()
            opened.push(route.request().url())
            return route.fulfill({ status: 204 })
        }
    )
    return opened
}

/** A restart in airplane mode: the app's own files are there, as on a phone, and the backend is not. */
export const restartOffline = async (page: Page): Promise<void> => {
    await page.context().setOffline(true)
    await page.route(
        ({ pathname }) => pathname === '/' || /\.\w+$/.test(pathname),
        (route) => {
            const { pathname } = new URL(route.request().url())
            return route.fulfill({
                path: join(WEB_DIR, pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
            })
        }
    )
    await page.goto('/')
}
