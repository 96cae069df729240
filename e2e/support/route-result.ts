import type { Page } from 'playwright-core'

import { button, field } from './controls.ts'

export const chip = (page: Page, section: string) => page.getByRole('checkbox', { name: new RegExp(`^${section} `) })

export const verdict = (page: Page, level = '') => page.locator(`[data-testid^="verdict-${level}"]`)

export const typeRoute = async (page: Page, start: string, destination: string) => {
    await button(page, 'New route').tap()
    await field(page, 'Start').fill(start)
    await field(page, 'Destination').fill(destination)
}

export const checkRoute = async (page: Page, start: string, destination: string) => {
    await typeRoute(page, start, destination)
    await button(page, 'Check route').tap()
    return page
}

/** `day` as in "20 Jun", `time` as in "09:00". */
export const leaveOn = async (page: Page, day: string, time: string) => {
    await button(page, /^Change departure/).tap()
    const bar = page.getByRole('img', { name: new RegExp(` ${day}:`) })
    // The surface that takes the tap lies over the bars.
    await button(page, 'Done').tap({ trial: true })
    await bar.tap({ force: true })
    await field(page, 'Time in Germany').fill(time)
    await button(page, 'Done').tap()
}

/** Rows exist only near the view, so the list is scrolled until this one does. */
export const scrollListTo = async (page: Page, name: RegExp) => {
    while ((await button(page, name).count()) === 0) {
        await page.getByTestId('result-list').hover()
        await page.mouse.wheel(0, 600)
        await page.waitForTimeout(100)
    }
    return button(page, name).first()
}
