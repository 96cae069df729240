import type { RouteCheckAnswer } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDuration } from '../../lib/format'

/** What the verdict cannot know, and how its times come about. */
export const verdictCaveats = ({ verdict, vehicle }: RouteCheckAnswer): string[] =>
    [
        t(`verdict:caveat.times.${vehicle?.kind ?? 'car'}`),
        verdict.breakS > 0 && t('verdict:caveat.breaks', { duration: formatDuration(verdict.breakS) }),
        verdict.delayS > 0 && t('verdict:caveat.fading'),
        verdict.delayIncomplete && t('verdict:caveat.delayIncomplete'),
        verdict.jamsUnknown && t('verdict:caveat.jamsUnknown'),
        verdict.moreWorksPossible && t('verdict:caveat.moreWorksPossible'),
        t('verdict:caveat.scope'),
        t('vehicle:notChecked'),
    ].filter((caveat) => caveat !== false)
