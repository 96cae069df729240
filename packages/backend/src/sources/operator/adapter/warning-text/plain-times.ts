import { DAY_MS } from '@motorway-traffic/shared'

import { MONTHS, readDate, WEEKDAYS } from '../calendar.ts'

const WEEKDAY = `(${WEEKDAYS.join('|')})`
const WEEKDAY_BEFORE_DATE = new RegExp(`${WEEKDAY},? (?:den )?(?=\\d+\\.(?:\\d+\\.| \\p{Lu}))`, 'gu')
// Prose may mean another week's, so a start needs its hour as well.
const WEEKDAY_ALONE = new RegExp(
    `(?:(?<=[Bb]is )|(?=.* Uhr))\\b${WEEKDAY}(?:morgen|mittag|nachmittag|abend| früh)?\\b`,
    'g'
)
const NAMED_MONTH = new RegExp(`\\b(\\d{1,2})\\. (${MONTHS.join('|')})(?: (\\d{4}))?`, 'g')
const WITHOUT_YEAR = /(?<![\d.]|km [\d.]+ bis )(\d{1,2}\.\d{1,2})(?:\.(?!\d)|$)/g
const LOOSE_HOUR = /(?<![\d.:])(\d{1,2})(?:\.(\d\d))?(?=(?: (?:bis|und) [\d.:]+)? Uhr)/g
const HALF_YEAR_MS = 183 * DAY_MS

const written = (day: number): string => new Date(day).toISOString().slice(0, 10).split('-').reverse().join('.')

const withYear = (dayAndMonth: string, today: number): string => {
    const year = new Date(today).getUTCFullYear()
    return `${dayAndMonth}.${readDate(`${dayAndMonth}.${year}`) < today - HALF_YEAR_MS ? year + 1 : year}`
}

const nextWeekday = (name: string, today: number): number =>
    today + ((WEEKDAYS.indexOf(name) - new Date(today).getUTCDay() + 7) % 7) * DAY_MS

/** Rewrites "Freitag, ca. 5 Uhr" and its like as "12.03.2027 5:00". `today` is the day on which the warning began. */
export const withPlainTimes = (phrase: string, today: number): string =>
    phrase
        .replace(/\b(?:[Vv]oraussichtlich(?:es)?|ca\.?|circa|etwa|gegen|mindestens|einschließlich|zum|um) /g, '')
        .replace(WEEKDAY_BEFORE_DATE, '')
        .replace(WEEKDAY_ALONE, (_, name: string) => written(nextWeekday(name, today)))
        .replace(/\bheute(?: (?:Mittag|Nachmittag|Abend))?/g, written(today))
        .replace(/\bmorgen\b(?: früh)?/g, written(today + DAY_MS))
        .replace(
            NAMED_MONTH,
            (_, day: string, month: string, year = '') => `${day}.${MONTHS.indexOf(month) + 1}.${year}`
        )
        .replace(LOOSE_HOUR, (_, hour: string, minute = '00') => `${hour}:${minute}`)
        .replace(WITHOUT_YEAR, (_, dayAndMonth: string) => withYear(dayAndMonth, today))
        .replace('Mitternacht', '24:00')
        .replace(/zwischen (\d[\d.: ]+(?:Uhr )?)und /, 'von $1bis ')
        .replace(/\b(?:Ende:|Freigabe) /, 'bis ')
        .replace(/\bam (\S+) (?=(?:voll )?gesperrt)/, 'von $1 bis $1 ')
        .replace(/ Uhr|(?<=\d),(?= \d)/g, '')
