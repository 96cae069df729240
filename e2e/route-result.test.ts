import type { Locator, Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button } from './support/controls.ts'
import { appForFile, drag } from './support/index.ts'
import { checkRoute, chip, leaveOn, scrollListTo, verdict } from './support/route-result.ts'

const { backend, openApp } = await appForFile({ now: '2026-06-15T12:00:00+02:00' })

const open = async (start: string, destination: string, phone = {}) =>
    checkRoute(await openApp(phone), start, destination)
const rows = (page: Page) => page.locator('[data-testid$="-row"]')
const markers = (page: Page) => page.getByRole('group', { name: 'Map' }).getByRole('button', { name: /, km \d/ })
const topOf = async (part: Locator) => (await part.boundingBox())!.y
const routeBox = async (page: Page) => (await page.getByTestId('line-route').last().boundingBox())!

test('a small phone shows the map, the verdict, the figures and the first row at once', async () => {
    const page = await open('Köln', 'Berlin', { viewport: { width: 360, height: 740 } })
    expect(await verdict(page, 'delayed').innerText()).toMatch(/\+14 min, jam near .*count once.*Only motorways/s)
    expect(await button(page, /^Change departure/).innerText()).toMatch(/Leave now\s+Arrive 1[67]:\d\d/)
    expect(await chip(page, 'Warnings').getAttribute('aria-label')).toBe('Warnings 2')
    const footerTop = await topOf(button(page, 'Open in navigation app'))
    await expect.poll(() => topOf(rows(page).first())).toBeLessThan(footerTop - 80)
    const route = await routeBox(page)
    expect(route.y + route.height).toBeLessThan(await topOf(verdict(page)))
})

test('chips filter the list and the map alike, and are remembered', async () => {
    const page = await open('Hamburg', 'Berlin')
    await markers(page).first().waitFor()
    await chip(page, 'Roadworks').tap()
    await page.getByText(/hidden by the filters/).waitFor()
    // The map is drawn after the list.
    for (const part of [rows(page).filter({ visible: true }), markers(page), page.getByTestId('line-roadworks')]) {
        await expect.poll(() => part.count()).toBe(0)
    }

    await page.reload()
    await checkRoute(page, 'Köln', 'Berlin')
    const checked = ['Warnings', 'Roadworks', 'Parking'].map((section) => chip(page, section).isChecked())
    expect(await Promise.all(checked)).toEqual([true, false, false])
})

test('a marker shows its row, a row shows its place, and tapping the row opens the detail', async () => {
    const page = await open('Frankfurt am Main', 'Karlsruhe')
    await markers(page).filter({ visible: true }).last().tap()
    const row = page.getByTestId('selected-row')
    expect(await row.innerText()).toContain('Full closure')

    const whole = await routeBox(page)
    await row.getByRole('button', { name: /^Show on the map/ }).tap()
    await expect.poll(async () => (await routeBox(page)).height).toBeGreaterThan(2 * whole.height)

    await row.getByRole('button', { name: /Full closure/ }).tap()
    await page.getByText(/^In force when you pass/).waitFor()
    expect(await page.getByText(/^From left to right/).innerText()).not.toContain('open lane')
    await page.getByText(/Beginn: /).waitFor()
})

test('the map pans, zooms and returns to the whole route, and the handle moves the sheet', async () => {
    const page = await open('Köln', 'Bonn')
    await verdict(page, 'clear').waitFor()
    const whole = await routeBox(page)
    await drag(page.getByRole('group', { name: 'Map' }).getByText('Köln'), { dx: 60 })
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

    await verdict(page).getByRole('button').tap()
    await page.getByText(/^In force when you pass/).waitFor()
    // A sheet that has lost its height takes a moment to slide away.
    await page.waitForTimeout(1000)
    await button(page, 'Back').tap()
    await page.waitForTimeout(1000)

    expect(await topOf(verdict(page))).toBeLessThan(120)
})

test('a project opens into its parts, and what is nearby says why it is set aside', async () => {
    const page = await open('Köln', 'Berlin')
    await verdict(page).waitFor()
    const project = await scrollListTo(page, /3 parts/)
    await project.tap()
    await expect.poll(() => project.getAttribute('aria-expanded')).toBe('true')
    await (await scrollListTo(page, /more nearby/)).tap()
    expect(await (await scrollListTo(page, /^A \d+ .*Other direction/)).isVisible()).toBe(true)
})

test('a closure offers the way round and the way back, and the reverse trip is judged on its own', async () => {
    const page = await open('Frankfurt am Main', 'Karlsruhe')
    await button(page, /^Way round: \+\d+ min, \+[\d.]+ km/).tap()
    await page.getByText('A 67', { exact: true }).first().waitFor()
    expect(await verdict(page, 'closed').count()).toBe(0)
    await button(page, 'Usual route').tap()
    expect(await verdict(page, 'closed').innerText()).toMatch(/^A 5 closed at Bensheim when you pass, about 12:\d\d/)

    await button(page, 'Reverse route').tap()
    await button(page, 'Edit route: Karlsruhe, Frankfurt am Main').tap()
    const start = page.getByRole('textbox', { name: 'Start', exact: true }).filter({ visible: true })
    await expect.poll(() => start.inputValue()).toBe('Karlsruhe')
})

test('the departure is in Berlin time, and turns a clear road into a close call and a closure', async () => {
    const page = await open('Hamburg', 'Bremen')
    await verdict(page, 'clear').waitFor()
    await leaveOn(page, '15 Jun', '21:15')
    await page.getByText('Close call').waitFor()
    expect(await verdict(page).innerText()).toMatch(
        /closes at 22:00, \d+ min after you pass.*Jams cannot be known yet/s
    )
    await leaveOn(page, '15 Jun', '23:00')
    await verdict(page, 'closed').waitFor()
    await leaveOn(page, '28 Jun', '09:00')
    await page.getByText(/More roadworks may be announced/).waitFor()
})

test("a departure that cannot be checked never shows the last one's answer", async () => {
    const page = await open('Hamburg', 'Bremen')
    await verdict(page, 'clear').waitFor()
    await page.context().setOffline(true)
    await leaveOn(page, '15 Jun', '23:00')
    await page.getByText('No connection — try again').waitFor()
    expect(await verdict(page).count()).toBe(0)
})

test('a failed section is neither clear nor zero', async () => {
    await backend.setSwitches({ errors: ['closures'] })
    const page = await open('Köln', 'Bonn')
    expect(await verdict(page, 'unknown').innerText()).toContain('Closures could not be checked')
    expect(await chip(page, 'Closures').getAttribute('aria-label')).toBe('Closures not checked')
})

test('a jam with no figure makes the total "at least"', async () => {
    const page = await open('Hamburg', 'München')
    expect(await verdict(page, 'delayed').innerText()).toContain('At least +22 min')
    expect(await rows(page).filter({ hasText: 'Northeim' }).first().innerText()).toMatch(/delay\snot\sreported/)
})

test('a point off the map is named, and leads back to the editor', async () => {
    const page = await open('Köln', '54.9, 6.2')
    expect(await page.getByRole('alert').innerText()).toContain('54.9')
    await button(page, 'Edit route').tap()
    await button(page, 'Check route').waitFor()
})
