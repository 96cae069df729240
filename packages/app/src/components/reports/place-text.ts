import { movesAlong, type Report } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { unbroken } from '../../lib/format'
import { plainWords } from '../../lib/plain-words'

const DASH = ' – '

/** From the first junction that the reports name to the last. Works that move along it do not claim all of it. */
export const stretchText = (reports: readonly Report[], lead: Report): string => {
    const junctions = reports.flatMap(({ stretch }) => stretch?.split(DASH) ?? [])
    const [from, to] = [junctions[0], junctions.at(-1)]
    if (from === undefined || to === undefined) return ''
    if (from === to) return from
    return movesAlong(lead) ? t('reports:somewhere', { from, to }) : `${from}${DASH}${to}`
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
