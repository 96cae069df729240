import { DAY_MS, isUnchecked, MINUTE_MS, SECOND_MS } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDuration, formatMoment, joinFacts } from '../../lib/format'
import type { LastCheck } from '../../stores/last-checks'
import { verdictSentence } from '../verdict/verdict-sentence'

interface LastCheckLines {
    /** Whether the verdict may be shown as how things stand now. */
    isPresent: boolean
    verdict: string
    age: string
}

const ageOf = (checkedMs: number, nowMs: number): string => {
    const ageMs = nowMs - checkedMs
    if (Math.abs(ageMs) < MINUTE_MS) return t('savedRoutes:justNow')
    if (ageMs < 0 || ageMs >= DAY_MS) return formatMoment(checkedMs, nowMs)
    return t('savedRoutes:ago', { duration: formatDuration(ageMs / SECOND_MS) })
}

const stillHolds = ({ now, dataTimeMs, verdict }: LastCheck, nowMs: number): boolean => {
    // A verdict that already admits old data holds for as long as the check itself is recent.
    const fetchedAt = verdict.unchecked.length > 0 ? now : new Date(dataTimeMs).toISOString()
    return Date.parse(now) - nowMs < MINUTE_MS && !isUnchecked({ status: 'ok', fetchedAt }, nowMs)
}

export const lastCheckLines = (check: LastCheck, nowMs: number): LastCheckLines => {
    const age = ageOf(Date.parse(check.now), nowMs)
    if (!stillHolds(check, nowMs)) {
        const verdict = t(`savedRoutes:was.${check.verdict.level}`)
        return { isPresent: false, verdict, age: t('savedRoutes:lastCheck', { age }) }
    }
    return {
        isPresent: true,
        verdict: verdictSentence(check.verdict, nowMs),
        age: joinFacts(
            t('savedRoutes:drive', { duration: formatDuration(check.durationTrafficS) }),
            t('savedRoutes:checked', { age }),
            check.usedSavedPosition && t('savedRoutes:fromSavedPosition')
        ),
    }
}
