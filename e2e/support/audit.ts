import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from 'playwright-core'

const MIN_TARGET = 48
const CONTROLS = 'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]'

const faultyControls = (page: Page) =>
    page
        .locator(CONTROLS)
        .filter({ visible: true })
        .evaluateAll(
            (controls, least) =>
                controls.flatMap((control) => {
                    if (control.closest('[aria-hidden=true]') !== null) return []
                    const name = (control.ariaLabel ?? control.textContent).trim()
                    const { width, height } = control.getBoundingClientRect()
                    if (name === '') return `No name: ${control.outerHTML.slice(0, 200)}`
                    return Math.round(Math.min(width, height)) < least ? `${width} × ${height} points: ${name}` : []
                }),
            MIN_TARGET
        )

/** What axe finds on the page, and every control without a name or too small for a thumb. */
export const accessibilityFaults = async (page: Page): Promise<string[]> => {
    // The other mode opens a second page for each audit, to reach frames of other origins. The app has no frames.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze()
    const broken = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
    return [...broken, ...(await faultyControls(page))]
}
