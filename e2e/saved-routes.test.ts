import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button, dialogButton, field } from './support/controls.ts'
import { appForFile, catchHandOffs, restartOffline, swipe } from './support/index.ts'
import { checkRoute, verdict } from './support/route-result.ts'
import { positionOf, storeRoutes } from './support/saved-routes.ts'

const { backend, openApp } = await appForFile()

const routeRow = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name} `) })
const swipeTo = async (page: Page, route: string, action: string) => {
    await swipe(routeRow(page, route), { dx: -120 })
    // Chromium takes a tap that follows a flick at once for stopping the flick.
    await button(page, action).click()
}

const nameIt = async (page: Page, name: string) => {
    await field(page, 'Name').fill(name)
    await dialogButton(page, 'Save').tap()
}

const checksSentBy = (page: Page) => {
    const bodies: unknown[] = []
    page.on('request', (request) => request.url().endsWith('/route-check') && bodies.push(request.postDataJSON()))
    return bodies
}

test('acceptance 1: a fresh install shows the empty state and "New route"', async () => {
    const page = await openApp()
    await page.getByText('No saved routes yet').waitFor()
    await button(page, 'New route').tap()
    await expect.poll(() => field(page, 'Destination').isVisible()).toBe(true)
})

test('acceptance 4: a route that is saved and renamed outlasts a restart', async () => {
    const page = await openApp()
    await checkRoute(page, 'Köln', 'Berlin')
    await verdict(page).waitFor()
    await button(page, 'Save route').tap()
    await nameIt(page, 'Commute')
    await page.getByText('Saved', { exact: true }).waitFor()

    await page.reload()
    await swipeTo(page, 'Commute', 'Rename')
    await nameIt(page, 'Work')
    await routeRow(page, 'Work').waitFor()

    await page.reload()
    await expect
        .poll(() => routeRow(page, 'Work').innerText())
        .toMatch(/Köln → Berlin[^]*\+14\smin[^]*checked just now/)
    expect(await page.getByText('Commute').count()).toBe(0)
})

test('acceptance 5: swiping, deleting and confirming brings the empty state back', async () => {
    const page = await openApp()
    await storeRoutes(page, { Work: ['Köln', 'Aachen'] })
    await swipeTo(page, 'Work', 'Delete')
    await dialogButton(page, 'Cancel').tap()

    await button(page, 'Options for Work').tap()
    await dialogButton(page, 'Delete').tap()
    await dialogButton(page, 'Cancel').tap()

    await swipeTo(page, 'Work', 'Delete')
    await dialogButton(page, 'Delete').tap()
    await page.getByText('No saved routes yet').waitFor()
    const left = () => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('route-0')))
    await expect.poll(left).toEqual([])
})

test('acceptance 6: the hand-off carries the origin, both stops in order and the destination', async () => {
    const page = await openApp()
    const towns = ['Köln', 'Dortmund', 'Hannover', 'Berlin'] as const
    await storeRoutes(page, { Tour: [...towns] })
    const opened = await catchHandOffs(page)
    await routeRow(page, 'Tour').tap()
    await button(page, 'Open in navigation app').tap()
    await expect.poll(() => opened).toHaveLength(1)

    const [origin, first, second, destination] = towns
        .map(positionOf)
        .map(({ lat, lon }) => `${lat.toFixed(6)},${lon.toFixed(6)}`)
    const query = Object.fromEntries(new URL(opened[0]!).searchParams)
    expect(query).toMatchObject({ origin, waypoints: `${first}|${second}`, destination })
})

test('acceptance 10: in airplane mode a checked route shows its result under a banner', async () => {
    const page = await openApp()
    await storeRoutes(page, { Work: ['Köln', 'Berlin'] })
    await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('cache:answer')))

    await page.route('**/route-check', (route) => route.abort())
    await storeRoutes(page, { Work: ['Köln', 'Berlin'], Unchecked: ['Köln', 'Aachen'] })
    await page.getByText('The server cannot be reached.').last().waitFor()
    await restartOffline(page)
    await page.unroute('**/route-check')
    await routeRow(page, 'Work').tap()
    await page.getByText(/^Data from \d\d:\d\d$/).waitFor()
    await expect.poll(() => verdict(page, 'delayed').innerText()).toMatch(/\+14\smin/)

    await button(page, 'Back').tap()
    await routeRow(page, 'Unchecked').tap()
    await page.getByText('No connection — try again').waitFor()
    await page.context().setOffline(false)
    await page.getByText('No connection — try again').waitFor({ state: 'detached' })
})

test('a call ends after 10 seconds with a retry that works', async () => {
    const page = await openApp()
    await backend.setSwitches({ delaysMs: { closures: 12_000 } })
    await storeRoutes(page, { Work: ['Köln', 'Berlin'] })
    await routeRow(page, 'Work').tap()
    await page.getByText('No answer within 10 seconds.').filter({ visible: true }).waitFor()
    await backend.setSwitches({})
    await button(page, 'Retry').tap()
    await verdict(page, 'delayed').waitFor()
})

const scrollUntil = (page: Page, dy: number, name: string) =>
    expect
        .poll(() => page.mouse.wheel(0, dy).then(() => routeRow(page, name).isVisible()), { timeout: 20_000 })
        .toBe(true)

test('of 500 routes, those far down are drawn and checked only once they are scrolled to', async () => {
    const page = await openApp()
    const sent = checksSentBy(page)
    const trips = Array.from({ length: 500 }, (_, index) => [
        `Trip ${index}`,
        ['Köln', index < 250 ? 'Aachen' : 'Berlin'],
    ])
    await storeRoutes(page, Object.fromEntries(trips))
    await routeRow(page, 'Trip 0')
        .getByText(/checked just now/)
        .hover()
    expect(await page.getByText(/^Trip \d+$/).count()).toBeLessThan(30)
    expect(sent).toMatchObject([{ points: [{}, positionOf('Aachen')] }])

    await scrollUntil(page, 200_000, 'Trip 499')
    await routeRow(page, 'Trip 499')
        .getByText(/checked just now/)
        .waitFor()
    expect(sent).toMatchObject([{}, { points: [{}, positionOf('Berlin')] }])
})

test('a row that was swiped, scrolled away and back opens on a tap', async () => {
    const page = await openApp()
    await storeRoutes(
        page,
        Object.fromEntries(Array.from({ length: 30 }, (_, index) => [`Trip ${index}`, ['Köln', 'Aachen']]))
    )
    await routeRow(page, 'Trip 1')
        .getByText(/checked just now/)
        .hover()
    await swipe(routeRow(page, 'Trip 1'), { dx: -120 })
    await button(page, 'Rename').waitFor()
    await scrollUntil(page, 600, 'Trip 29')
    await scrollUntil(page, -600, 'Trip 0')
    await routeRow(page, 'Trip 1').tap()
    await verdict(page).waitFor()
})

test('on the web, sharing copies the result, or shows it where the browser refuses', async () => {
    const page = await openApp({ permissions: ['clipboard-read', 'clipboard-write'] })
    await checkRoute(page, 'Köln', 'Berlin')
    await button(page, 'Share').tap()
    await button(page, 'Copied').waitFor()
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Köln → Berlin\nLeaving [^]*Data from/)

    await page.evaluate(() => {
        navigator.clipboard.writeText = () => Promise.reject(new Error('Not allowed'))
        document.execCommand = () => false
    })
    await button(page, /^(Copied|Share)$/).tap()
    await page
        .getByRole('dialog')
        .getByText(/^Köln → Berlin\sLeaving/)
        .waitFor()
})

test('no German tab label is cut at 320 points', async () => {
    const page = await openApp({ locale: 'de-DE', viewport: { width: 320, height: 640 } })
    const labels = page.getByRole('tab').locator('[dir=auto]')
    await labels.nth(3).waitFor()
    expect(await labels.evaluateAll((all) => all.filter((one) => one.scrollWidth > one.clientWidth).length)).toBe(0)
})
