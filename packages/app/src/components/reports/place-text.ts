import { movesAlong, type Report } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { unbroken } from '../../lib/format'
import { plainWords } from '../../lib/plain-words'

const DASH = ' – '

/** Works that move along their stretch do not claim all of it. */
export const stretchText = (report: Report): string => {
    const [from = '', to] = report.stretch?.split(DASH) ?? []
    return to !== undefined && movesAlong(report) ? t('reports:somewhere', { from, to }) : (report.stretch ?? '')
}

export const directionText = ({ direction, inBothDirections }: Report): string => {
    if (inBothDirections) return t('reports:bothDirections')
    return direction === null ? '' : unbroken(t('reports:towards', { town: direction.to }))
}

const spelling = (text: string): string => plainWords(text).join('')

/** Whether `text` holds all of `part`, however the two are spelt. */
export const mentions = (text: string, part: string): boolean => spelling(text).includes(spelling(part))

/** On the main carriageway a title is mostly the road and the stretch again, which need no line of their own. */
export const titleBeyondStretch = ({ title, stretch, onRamp }: Report): string =>
    !onRamp && stretch?.split(DASH).some((junction) => mentions(title, junction)) === true ? '' : title
