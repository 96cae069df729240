import { isReportEntry, type RouteCheckAnswer, sum } from '@motorway-traffic/shared'
import { t } from 'i18next'

const NOTICEABLE_S = 60

const rowsAddUpToMore = ({ items, verdict }: RouteCheckAnswer): boolean => {
    const met = items.filter(isReportEntry).filter(({ relevance }) => relevance === 'affects')
    return sum(met.map(({ item, share }) => (item.delayS ?? 0) * share)) >= verdict.delayS + NOTICEABLE_S
}

/** What the verdict cannot know, and why its delay may be less than the rows' sum. */
export const verdictCaveats = (answer: RouteCheckAnswer): string =>
    [
        ...(answer.verdict.jamsUnknown ? [t('verdict:jamsUnknown')] : []),
        ...(answer.verdict.moreWorksPossible ? [t('verdict:moreWorksPossible')] : []),
        ...(rowsAddUpToMore(answer) ? [t('verdict:overlap')] : []),
        t('verdict:scope'),
    ].join(' ')
