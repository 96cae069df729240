import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { appForFile, restartOffline } from './support/index.ts'

const { backend, openApp } = await appForFile()

const openFromMore = async (page: Page, name: string) => {
    await page.getByRole('tab', { name: 'More' }).tap()
    await page.getByRole('button', { name }).tap()
}

test('acceptance 11: feedback fails offline, outlasts a restart, and arrives on Retry', async () => {
    const message = 'The roadworks at Kamen have ended.'
    const page = await openApp()
    await openFromMore(page, 'Feedback')
    await page.context().setOffline(true)
    await page.getByRole('radio', { name: 'Bug' }).tap()
    await page.getByRole('textbox', { name: 'Message' }).fill(message)
    await page.getByRole('button', { name: 'Send', exact: true }).tap()
    expect(await page.getByRole('alert').innerText()).toMatch(/Sending failed.*No connection/)

    await restartOffline(page)
    await openFromMore(page, 'Feedback')
    await page.context().setOffline(false)
    await page.getByRole('button', { name: 'Retry' }).tap()
    await page.getByText('Thank you').waitFor()

    const folder = join(backend.dataDir, 'feedback')
    const stored = readdirSync(folder).map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')))
    expect(stored).toMatchObject([
        { category: 'bug', message, osName: 'web', appVersion: expect.stringMatching(/^\d/) },
    ])
})

test.each(['Feedback', 'About and data sources', 'Open-source licences'])(
    '%s passes the accessibility check',
    async (name) => {
        const page = await openApp()
        await openFromMore(page, name)
        await page.getByRole('heading', { name }).waitFor()
        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
    }
)

test('on a desktop the page has a title, the user’s language and a phone’s width', async () => {
    const page = await openApp({ locale: 'de-DE', viewport: { width: 1280, height: 800 }, isMobile: false })
    const tabs = await page.getByRole('tablist').boundingBox()
    expect(tabs).toMatchObject({ x: 400, width: 480 })
    expect([await page.title(), await page.getAttribute('html', 'lang')]).toEqual(['Motorway Traffic', 'de'])
})
