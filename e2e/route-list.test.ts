import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button } from './support/controls.ts'
import { appForFile } from './support/index.ts'
import { checkRoute, chip, scrollListTo } from './support/route-result.ts'

const { backend, openApp } = await appForFile({ now: '2026-06-15T12:00:00+02:00' })

const open = async (start: string, destination: string) => checkRoute(await openApp(), start, destination)
const rows = (page: Page) => page.locator('[data-testid$="-row"]').filter({ visible: true })
const markers = (page: Page) => page.getByRole('group', { name: 'Map' }).getByRole('button', { name: /, km \d/ })
const strip = (page: Page) => page.getByRole('group', { name: 'The route at a glance' })
const routeHeight = async (page: Page) => (await page.getByTestId('line-route').last().boundingBox())!.height

const isInView = async (page: Page, name: RegExp) => {
    const row = await button(page, name).first().boundingBox()
    return row !== null && row.y < (await button(page, 'Open in navigation app').boundingBox())!.y
}

test('chips filter the list and the map alike, are remembered, and give no number for what failed', async () => {
    const page = await open('Hamburg', 'Berlin')
    await markers(page).first().waitFor()
    await chip(page, 'Roadworks').tap()
    await page.getByText(/hidden by the filters/).waitFor()
    // The map is drawn after the list.
    for (const part of [rows(page), markers(page), strip(page).getByRole('button')]) {
        await expect.poll(() => part.count()).toBe(0)
    }

    await backend.setSwitches({ errors: ['closures'] })
    await page.reload()
    await checkRoute(page, 'Köln', 'Berlin')
    const checked = ['Warnings', 'Roadworks', 'Parking'].map((section) => chip(page, section).isChecked())
    expect(await Promise.all(checked)).toEqual([true, false, false])
    expect(await chip(page, 'Closures').getAttribute('aria-label')).toBe('Closures not checked')
})

test('the strip leads to the row, which shows its place and opens the detail', async () => {
    const page = await open('Frankfurt am Main', 'Karlsruhe')
    await strip(page)
        .getByRole('button', { name: /^Full closure, A 5/ })
        .first()
        .press('Enter')
    const row = page.getByTestId('selected-row')
    expect(await row.innerText()).toContain('Full closure')

    const whole = await routeHeight(page)
    await row.getByRole('button', { name: /^Show on the map/ }).tap()
    await expect.poll(() => routeHeight(page)).toBeGreaterThan(2 * whole)

    await row.getByRole('button', { name: /Full closure/ }).tap()
    await page.getByText(/^In force when you pass/).waitFor()
    await page.getByText(/^Data from 12:\d\d$/).waitFor()
    expect(await page.getByText(/^From left to right/).innerText()).not.toContain('open')
})

test('a marker selects its row, and what is nearby is fetched on opening, tried again, and then in view', async () => {
    const page = await open('Köln', 'Berlin')
    await markers(page).last().tap()
    await page.getByTestId('selected-row').waitFor()
    const fold = await scrollListTo(page, /more nearby/)
    await page.route('**/route-check', (route) => route.abort())
    await fold.tap()
    await expect.poll(() => isInView(page, /^Retry$/)).toBe(true)

    await page.unroute('**/route-check')
    await button(page, 'Retry').tap()
    await expect.poll(() => isInView(page, /(Other direction|Not on your way)$/)).toBe(true)
})

test("tonight's closure is announced above the rows of a clear trip", async () => {
    const page = await open('Hamburg', 'Bremen')
    await button(page, /^Coming up on this route.*Mon 15 Jun: closed near/).tap()
    expect(await rows(page).first().innerText()).toMatch(/^Full closure.*22:00/s)
    expect(await chip(page, 'Closures').getAttribute('aria-label')).toBe('Closures 0')
})
