import { isReportEntry, type RouteCheckAnswer, sum } from '@motorway-traffic/shared'
import { t } from 'i18next'

const NOTICEABLE_S = 60

// The verdict names one jam beside the delay of them all.
const delayNotes = ({ items, verdict }: RouteCheckAnswer): string[] => {
    const delays = items
        .filter(isReportEntry)
        .filter(({ relevance }) => relevance === 'affects')
        .map(({ item, share }) => (item.delayS ?? 0) * share)
        .filter((delayS) => delayS > 0)
    if (verdict.delayS === 0 || delays.length < 2) return []
    if (sum(delays) >= verdict.delayS + NOTICEABLE_S) return [t('verdict:overlap')]
    return verdict.level === 'closed' ? [] : [t('verdict:total', { delays: delays.length })]
}

/** What the verdict cannot know, and how its delay follows from the rows'. */
export const verdictCaveats = (answer: RouteCheckAnswer): string =>
    [
        ...(answer.verdict.jamsUnknown ? [t('verdict:jamsUnknown')] : []),
        ...(answer.verdict.moreWorksPossible ? [t('verdict:moreWorksPossible')] : []),
        ...delayNotes(answer),
        t('verdict:scope'),
    ].join(' ')
