import type { Locator } from 'playwright-core'

const STEPS = 12
const FRAME_MS = 20
const LONG_PRESS_MS = 400

interface Offset {
    dx?: number
    dy?: number
}

// A mouse would also press whatever it lets go on, so gestures are sent as touches.
const moveFinger = async (
    target: Locator,
    { dx = 0, dy = 0 }: Offset,
    holdMs: number,
    untilLetGo?: () => Promise<unknown>
): Promise<void> => {
    await target.hover({ trial: true })
    const box = await target.boundingBox()
    if (box === null) throw new Error('The element to touch is not on screen.')
    const page = target.page()
    const session = await page.context().newCDPSession(page)
    const at = (share: number) => [{ x: box.x + box.width / 2 + dx * share, y: box.y + box.height / 2 + dy * share }]

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) })
    // On the page's own timers, which a busy machine holds up just as it does the app's.
    const hold = () => page.evaluate(`new Promise((resolve) => setTimeout(resolve, ${holdMs}))`)
    await hold()
    for (let step = 1; step <= STEPS; step++) {
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / STEPS) })
        await page.waitForTimeout(FRAME_MS)
    }
    await untilLetGo?.()
    await hold()
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
    await session.detach()
}

/** A quick move from the element's centre. */
export const swipe = (target: Locator, offset: Offset): Promise<void> => moveFinger(target, offset, 0)

/** Hold, move, rest and let go. */
export const drag = (target: Locator, offset: Offset, untilLetGo?: () => Promise<unknown>): Promise<void> =>
    moveFinger(target, offset, LONG_PRESS_MS, untilLetGo)
