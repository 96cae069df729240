import type { Section } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { type SectionedAnswer, sectionsWith } from '../../lib/data-age'
import { formatMoment } from '../../lib/format'

// Hermes has no Intl.ListFormat.
const listOf = (words: readonly string[]): string =>
    [words.slice(0, -1).join(', '), words.at(-1)].filter((part) => part !== '').join(` ${t('status:and')} `)

export const failedSectionsMessage = (
    answer: SectionedAnswer,
    among: readonly Section[] | undefined,
    nowMs: number
): string | undefined => {
    const failed = sectionsWith('failed', answer, among)
    if (failed.length === 0) return undefined

    const sections = listOf(failed.map((section) => t(`common:section.${section}`)))
    const error = t('status:sectionsFailed', { sections })
    const keptTimes = failed.flatMap((section) => answer.sections?.[section]?.fetchedAt ?? []).map(Date.parse)
    if (keptTimes.length === 0) return error
    return `${error} ${t('status:keptFrom', { time: formatMoment(Math.min(...keptTimes), nowMs) })}`
}
