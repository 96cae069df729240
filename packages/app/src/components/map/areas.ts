import type { Xy } from '@motorway-traffic/shared'

import { sizes, theme } from '../../theme'

import type { Frame } from './camera'

/** On the screen, centred on x and y. */
export interface Area extends Xy {
    width: number
    height: number
}

export const squareAt = ({ x, y }: Xy, side: number): Area => ({ x, y, width: side, height: side })

export const overlap = (first: Area, second: Area, gap = 0): boolean =>
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap

export const BUTTONS_INSET = { right: theme.spacing.xs, bottom: theme.spacing.l }

export const buttonsArea = ({ width, height, bottom }: Frame, count: number): Area => ({
    x: width - BUTTONS_INSET.right - sizes.touch / 2,
    y: height - bottom - BUTTONS_INSET.bottom - (count * sizes.touch) / 2,
    width: sizes.touch,
    height: count * sizes.touch,
})

export const actionArea = ({ height, bottom }: Frame): Area =>
    squareAt(
        { x: theme.spacing.m + sizes.touch / 2, y: height - bottom - theme.spacing.xl - sizes.touch / 2 },
        sizes.touch
    )
