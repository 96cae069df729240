import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button, control, dialogButton, field } from './support/controls.ts'
import { appForFile, catchHandOffs, restartOffline } from './support/index.ts'
import { checkRoute, verdict } from './support/route-result.ts'

const { backend, openApp } = await appForFile({ now: '2026-06-15T12:00:00+02:00' })

const openClosedRoute = async (phone = {}) => checkRoute(await openApp(phone), 'Frankfurt am Main', 'Karlsruhe')
const wayRound = (page: Page) => button(page, /^Way round via .*A 67/)
const shownRoads = (page: Page) => page.getByTestId('result-list').innerText()

test('ways are compared, and one tap switches, offline too', async () => {
    const page = await openClosedRoute()
    await wayRound(page).waitFor()
    await page.context().setOffline(true)

    await button(page, /^Compare ways/).tap()
    expect(await control(page, 'radio', /^Usual route/).innerText()).toContain('A 5 closed at Bensheim')
    await control(page, 'radio', /A 67.*Leave the A 5 .* join the .*diverted traffic/)
        .first()
        .tap()

    await expect.poll(() => shownRoads(page)).toContain('A 67')
    expect(await verdict(page, 'closed').count()).toBe(0)
    expect(await verdict(page).innerText()).toContain('Bensheim')
})

test('a chosen way holds through a failed refresh, and is saved with the route', async () => {
    const page = await openClosedRoute()
    await wayRound(page).tap()
    await page.route('**/route-*', (route) => route.abort())
    await button(page, 'Refresh').tap()
    await page.getByText('The server cannot be reached.').waitFor()
    expect(await shownRoads(page)).toContain('A 67')
    await page.unroute('**/route-*')
    await button(page, 'Retry').tap()

    await button(page, 'Save route').tap()
    await field(page, 'Name').fill('South')
    await dialogButton(page, 'Save').tap()
    await button(page, /^Saved as/).waitFor()
    await page.reload()
    await button(page, /^South/).tap()
    await expect.poll(() => shownRoads(page)).toContain('A 67')
})

test('handing over a closed route asks first, and the way round arrives in the link', async () => {
    const page = await openClosedRoute()
    const opened = await catchHandOffs(page)
    await wayRound(page).waitFor()
    await button(page, 'Open in navigation app').tap()
    await button(page, /^Open the way via/).tap()
    await expect.poll(() => opened).toEqual([expect.stringContaining('waypoints=')])
    await expect.poll(() => shownRoads(page)).toContain('A 67')
})

test.each(['online', 'offline'])(
    'from here, %s, a closure that is behind is gone and the saved route stays',
    async (state) => {
        const [start, destination] = await Promise.all(
            ['Frankfurt am Main', 'Karlsruhe'].map(
                async (name) => (await backend.get(`/places?q=${name}`)).body.items[0]
            )
        )
        const { polyline } = (await backend.post('/route-check', { points: [start, destination] })).body.route
        const { lat: latitude, lon: longitude } = polyline[Math.round(polyline.length * 0.7)]
        const page = await openClosedRoute({ geolocation: { latitude, longitude }, permissions: ['geolocation'] })
        await verdict(page, 'closed').waitFor()
        await button(page, 'Save route').tap()
        await dialogButton(page, 'Save').tap()
        const stored = (prefix: string) =>
            page.evaluate((start) => Object.keys(localStorage).filter((key) => key.startsWith(start)), prefix)
        if (state === 'offline') {
            await expect.poll(async () => (await stored('cache:answer')).join()).toMatch(/route-check\|[^|]+\|\|/)
            await restartOffline(page)
            await button(page, /^Frankfurt am Main/).tap()
        }

        await button(page, 'Check from here').tap()

        await button(page, 'Edit route: From here, Karlsruhe').waitFor()
        await expect.poll(() => verdict(page).getAttribute('data-testid')).not.toMatch(/closed/)
        expect(await stored('route:')).toHaveLength(1)
        await button(page, 'Save route').waitFor()
    }
)
