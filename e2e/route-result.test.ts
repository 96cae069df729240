import type { Locator, Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button, field } from './support/controls.ts'
import { appForFile, drag } from './support/index.ts'
import { checkRoute, leaveOn, verdict } from './support/route-result.ts'

const { openApp } = await appForFile({ now: '2026-06-15T12:00:00+02:00' })

const open = async (start: string, destination: string, phone = {}) =>
    checkRoute(await openApp(phone), start, destination)
const rows = (page: Page) => page.locator('[data-testid$="-row"]')
const topOf = async (part: Locator) => (await part.boundingBox())!.y
const routeBox = async (page: Page) => (await page.getByTestId('line-route').last().boundingBox())!

test.each([
    ['Köln', 'Berlin', 'delayed'],
    ['Hamburg', 'München', 'delayed'],
])(
    'the first view of %s to %s holds the map, verdict, figures, strip, chips and three rows',
    async (start, destination, level) => {
        const page = await open(start, destination)
        expect(await verdict(page, level).innerText()).toMatch(/^About \+\d+\smin/)
        expect(await button(page, /^Change departure/).innerText()).toMatch(/Leave now\s+Arrive about \d\d:\d\d/)
        const bottomOf = async (part: Locator) => (await topOf(part)) + (await part.boundingBox())!.height
        await expect
            .poll(() => bottomOf(rows(page).nth(2)))
            .toBeLessThan(await topOf(button(page, 'Open in navigation app')))
        expect(await bottomOf(page.getByTestId('line-route').last())).toBeLessThan(await topOf(verdict(page)))
    }
)

test('the map pans, zooms and returns to the whole route, and the handle moves the sheet', async () => {
    const page = await open('Köln', 'Bonn')
    await verdict(page, 'clear').waitFor()
    const whole = await routeBox(page)
    const start = page.getByRole('group', { name: 'Map' }).getByText('Köln')
    await start.evaluate((name) => name.scrollIntoView({ inline: 'start' }))
    expect(await routeBox(page)).toEqual(whole)
    await drag(start, { dx: 60 })
    await expect.poll(async () => (await routeBox(page)).x).toBeGreaterThan(whole.x + 30)
    await button(page, 'Zoom in').tap()
    await expect.poll(async () => (await routeBox(page)).height).toBeGreaterThan(1.5 * whole.height)
    await page.mouse.move(100, 150)
    await page.mouse.wheel(0, 800)
    await expect.poll(async () => (await routeBox(page)).height).toBeLessThan(whole.height)
    await button(page, 'Show the whole route').tap()
    await expect.poll(() => routeBox(page)).toEqual(whole)

    await drag(button(page, 'Expand the list'), { dy: 330 })
    await expect.poll(async () => (await routeBox(page)).height, { timeout: 10_000 }).toBeGreaterThan(whole.height)
})

test('after a report, the sheet is where it was', async () => {
    const page = await open('Frankfurt am Main', 'Karlsruhe')
    await verdict(page).waitFor()
    await button(page, 'Expand the list').tap()
    await expect.poll(() => topOf(verdict(page))).toBeLessThan(120)

    await verdict(page).getByRole('button').first().tap()
    await page.getByText(/^In force when you pass/).waitFor()
    // A sheet that has lost its height takes a moment to slide away.
    await page.waitForTimeout(1000)
    await button(page, 'Back').tap()
    await page.waitForTimeout(1000)

    expect(await topOf(verdict(page))).toBeLessThan(120)
})

test('offline, another departure turns a clear road into a close call and a closure, in Berlin time', async () => {
    const page = await open('Hamburg', 'Bremen')
    await verdict(page, 'clear').waitFor()
    await page.context().setOffline(true)
    await leaveOn(page, '15 Jun', '21:15')
    await expect.poll(() => verdict(page).innerText()).toMatch(/closes at 22:00\s+only \d+\smin after you pass/)
    await leaveOn(page, '15 Jun', '23:00')
    await verdict(page, 'closed').waitFor()
})

test('the departure outlasts an edit, and a reversal outlasts Back', async () => {
    const page = await open('Hamburg', 'Bremen')
    await leaveOn(page, '15 Jun', '23:00')
    await button(page, /^Edit route/).tap()
    await field(page, 'Destination').fill('Köln')
    await button(page, 'Check route').tap()
    await button(page, /^Edit route: Hamburg, Köln/).waitFor()
    expect(await button(page, /^Change departure/).innerText()).toContain('23:00')

    await button(page, 'Reverse route').tap()
    await button(page, 'Back').tap()
    await expect.poll(() => field(page, 'Start').inputValue()).toBe('Köln')
    await button(page, 'Check route').tap()
    await button(page, 'Edit route: Köln, Hamburg').waitFor()
    expect(await button(page, /^Change departure/).innerText()).toContain('23:00')
})

test('a point off the map is named, and leads back to the editor', async () => {
    const page = await open('Köln', '54.9, 6.2')
    expect(await page.getByRole('alert').innerText()).toContain('54.9')
    await button(page, 'Edit route').tap()
    await button(page, 'Check route').waitFor()
})

test('on a small phone, a chosen departure and Done are in view without scrolling', async () => {
    const page = await checkRoute(await openApp({ viewport: { width: 320, height: 640 } }), 'Köln', 'Berlin')
    await verdict(page).waitFor()
    await button(page, /^Change departure/).tap()
    for (const part of [page.getByRole('dialog').getByRole('status'), button(page, 'Done')]) {
        const { y, height } = await part.boundingBox()
        expect(y + height).toBeLessThan(640)
    }
})
