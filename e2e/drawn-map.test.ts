import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button } from './support/controls.ts'
import { appForFile, drag } from './support/index.ts'
import { checkRoute } from './support/route-result.ts'

const { openApp } = await appForFile({ now: '2026-06-15T12:00:00+02:00' })

const map = (page: Page) => page.getByRole('group', { name: 'Map' })

// Scripts are text, since the TypeScript runner's helpers do not exist in the page.
const COUNT_REDRAWS = `{
    window.redraws = 0
    const observer = new MutationObserver(() => (window.redraws += 1))
    observer.observe(document.querySelector('[aria-label=Map]'), { subtree: true, childList: true, attributeFilter: ['transform'] })
}`

const FREEST_POINT_OF_OTHER_WAY = `{
    const path = [...document.querySelectorAll('[data-testid=line-other]')].at(-1)
    const along = (element) => Array.from({ length: 200 }, (_, step) =>
        element.getPointAtLength((element.getTotalLength() * step) / 200).matrixTransform(element.getScreenCTM()))
    const taken = [
        ...along(document.querySelector('[data-testid=line-route]')),
        ...[...document.querySelectorAll('[aria-label=Map] [role=button]')].map((each) => each.getBoundingClientRect())
            .map(({ x, y, width }) => ({ x: x + width / 2, y: y + width / 2 })),
    ]
    const room = ({ x, y }) => Math.min(...taken.map((other) => Math.hypot(other.x - x, other.y - y)))
    const { x, y } = along(path).sort((first, second) => room(second) - room(first))[0]
    ;({ x, y })
}`

test('roads, signs and towns lie under the route, a drag draws nothing until it ends, and zooming brings detail', async () => {
    const page = await checkRoute(await openApp(), 'Köln', 'Berlin')
    await map(page)
        .getByText(/^A \d$/)
        .first()
        .waitFor()
    await page.getByTestId('line-other').first().waitFor({ state: 'attached' })

    await page.evaluate(COUNT_REDRAWS)
    await drag(map(page).getByText('Berlin'), { dx: -40 })
    await button(page, 'Show the whole route').waitFor()
    expect(await page.evaluate('window.redraws')).toBeLessThan(4)

    for (let tap = 0; tap < 4; tap += 1) await button(page, 'Zoom in').tap()
    await map(page).locator('[data-testid^="tile-8/"] path').first().waitFor({ state: 'attached' })
})

test('tapping another way takes it', async () => {
    const page = await checkRoute(await openApp(), 'Köln', 'Berlin')
    await page.getByTestId('line-other').first().waitFor({ state: 'attached' })
    const route = page.getByTestId('line-route').last()
    const usual = await route.getAttribute('d')
    await map(page).tap({ position: await page.evaluate<{ x: number; y: number }>(FREEST_POINT_OF_OTHER_WAY) })
    await expect.poll(async () => (await route.count()) > 0 && (await route.getAttribute('d')) !== usual).toBe(true)
})
