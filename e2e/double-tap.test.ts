import type { Locator } from 'playwright-core'
import { expect, test } from 'vitest'

import { button, dialogButton } from './support/controls.ts'
import { appForFile, catchHandOffs } from './support/index.ts'
import { typeRoute, verdict } from './support/route-result.ts'

const { openApp } = await appForFile()

/**
 * Taps, and as soon as `until` has come or gone, clicks whatever then lies in that place. The second half is played
 * inside the page, since a busy machine could stretch two real taps past any double tap.
 */
const doubleTap = async (target: Locator, until: string, isThere: boolean) => {
    await target.tap({ trial: true })
    await target.evaluate(
        (element, [selector, wanted]) => {
            const { x, y, width, height } = element.getBoundingClientRect()
            const observer = new MutationObserver(() => {
                if ((document.querySelector(selector) !== null) !== wanted) return
                observer.disconnect()
                const beneath = document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement
                beneath.click()
                Object.assign(window, { hasLanded: true })
            })
            observer.observe(document.body, { childList: true, subtree: true })
        },
        [until, isThere] as const
    )
    await target.tap()
    await expect.poll(() => target.page().evaluate('window.hasLanded')).toBe(true)
    await target.page().evaluate('delete window.hasLanded')
}

test('the second half of a double tap does nothing on the screen or dialog that follows', async () => {
    const page = await openApp()
    const opened = await catchHandOffs(page)
    await typeRoute(page, 'Köln', 'Berlin')

    await doubleTap(button(page, 'Check route'), '#result-stage', true)
    await verdict(page).waitFor()
    const chips = () => page.getByRole('checkbox').evaluateAll((all) => all.map((chip) => chip.ariaChecked))
    const before = await chips()
    await doubleTap(button(page, 'Save route'), '[aria-modal]', true)
    await doubleTap(dialogButton(page, 'Save'), '[aria-modal]', false)

    await button(page, /^Saved as/).waitFor()
    expect(await chips()).toEqual(before)
    expect(opened).toEqual([])
})
