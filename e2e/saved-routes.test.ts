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
    expect(await page.evaluate(() => localStorage.length)).toBe(0)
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
    await storeRoutes(page, { Work: ['Köln', 'Berlin'], Unchecked: ['Köln', 'Aachen'] })
    await routeRow(page, 'Work').tap()
    await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('cache:answer')))

    await restartOffline(page)
    await routeRow(page, 'Work').tap()
    await page.getByText(/^Data from \d\d:\d\d$/).waitFor()
    await expect.poll(() => verdict(page, 'delayed').innerText()).toMatch(/\+14\smin, jam/)

    await button(page, 'Back').tap()
    await routeRow(page, 'Unchecked').tap()
    await page.getByText('No connection — try again').waitFor()
    await page.context().setOffline(false)
    await page.getByText('No connection — try again').waitFor({ state: 'detached' })
})

test('a call ends after 10 seconds with a retry that works', async () => {
    const page = await openApp()
    await storeRoutes(page, { Work: ['Köln', 'Berlin'] })
    await backend.setSwitches({ delaysMs: { closures: 12_000 } })
    await routeRow(page, 'Work').tap()
    await page.getByText('No answer within 10 seconds.').waitFor()
    await backend.setSwitches({})
    await button(page, 'Retry').tap()
    await expect.poll(() => page.getByText(/\+14\smin, jam/).count(), { timeout: 10_000 }).toBeGreaterThan(0)
})

test('of 500 routes, only those in view are drawn and checked', async () => {
    const page = await openApp()
    const sent = checksSentBy(page)
    const trips = Array.from({ length: 500 }, (_, index) => [
        `Trip ${index}`,
        ['Köln', index < 250 ? 'Aachen' : 'Berlin'],
    ])
    await storeRoutes(page, Object.fromEntries(trips))
    await routeRow(page, 'Trip 0').hover()
    expect(await page.getByText(/^Trip \d+$/).count()).toBeLessThan(30)

    await expect
        .poll(() => page.mouse.wheel(0, 100_000).then(() => routeRow(page, 'Trip 499').isVisible()), {
            timeout: 20_000,
        })
        .toBe(true)
    await button(page, 'Check the routes in view').tap()
    await routeRow(page, 'Trip 499')
        .getByText(/checked just now/)
        .waitFor()
    expect(sent).toEqual([{ points: [positionOf('Köln'), positionOf('Berlin')] }])
    const summaries = await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('last-check')))
    expect(summaries.length).toBeLessThan(10)
})
