import { DAY_MS } from '@motorway-traffic/shared'

import { formatClock, formatDate, formatMoment, formatWeekday, isSameDay } from '../../lib/format'

const WEEKDAY_SUFFICES_MS = 6 * DAY_MS
const HOUR_MATTERS_MS = 30 * DAY_MS

/** "Mon 05:00" */
export const weekdayAndClock = (instantMs: number): string =>
    `${formatWeekday(instantMs)}\u00A0${formatClock(instantMs)}`

/** As few words as leave no doubt to someone who has `referenceMs` in mind. */
export const shortMoment = (instantMs: number, referenceMs: number): string => {
    const apartMs = Math.abs(instantMs - referenceMs)
    if (apartMs > HOUR_MATTERS_MS) return formatDate(instantMs)
    if (apartMs > WEEKDAY_SUFFICES_MS) return formatMoment(instantMs, referenceMs)
    return isSameDay(instantMs, referenceMs) ? formatClock(instantMs) : weekdayAndClock(instantMs)
}
