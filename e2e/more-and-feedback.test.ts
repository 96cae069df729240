import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button, control, field } from './support/controls.ts'
import { appForFile, restartOffline } from './support/index.ts'

const { backend, openApp } = await appForFile()

const openFeedback = async (page: Page) => {
    await control(page, 'tab', 'More').tap()
    await button(page, /^Feedback/).tap()
}

test('acceptance 11: feedback fails offline, outlasts a restart, and arrives on Retry', async () => {
    const message = 'The roadworks at Kamen have ended.'
    const page = await openApp()
    await openFeedback(page)
    await page.context().setOffline(true)
    await control(page, 'radio', 'Bug').tap()
    await field(page, 'Message').fill(message)
    await button(page, 'Send').tap()
    expect(await page.getByRole('alert').innerText()).toMatch(/Sending failed.*No connection/)

    await restartOffline(page)
    await openFeedback(page)
    await page.context().setOffline(false)
    await button(page, 'Retry').tap()
    await page.getByText('Thank you').waitFor()

    const folder = join(backend.dataDir, 'feedback')
    const stored = readdirSync(folder).map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')))
    expect(stored).toMatchObject([
        { category: 'bug', message, osName: 'web', appVersion: expect.stringMatching(/^\d/) },
    ])
})

test('on a desktop the page has a title, the user’s language and a phone’s width', async () => {
    const page = await openApp({ locale: 'de-DE', viewport: { width: 1280, height: 800 }, isMobile: false })
    const tabs = await page.getByRole('tablist').boundingBox()
    expect(tabs).toMatchObject({ x: 400, width: 480 })
    expect([await page.title(), await page.getAttribute('html', 'lang')]).toEqual(['Motorway Traffic', 'de'])
})
