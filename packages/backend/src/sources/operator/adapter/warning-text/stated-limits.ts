import type { Report } from '@motorway-traffic/shared'

import { firstMatch, toPositiveNumber } from '../clean-text.ts'

import { partsNamedIn } from './named-parts.ts'
import { isLifted } from './phrases.ts'
import { FOR_SOME_VEHICLES } from './shut-parts.ts'

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d{1,2})?)`
const WEIGHT = new RegExp(`(?:über|ab|mehr als) ${NUMBER} ?(?:t|Tonnen)\\b`)
const WIDTH = new RegExp(`[Bb]reite (?:von |über )?${NUMBER} ?m\\b|über ${NUMBER} ?m Breite`)
const SPEED_LIMIT = new RegExp(`auf ${NUMBER} km/h (?:begrenzt|beschränkt)`)
const TRUCKS =
    /\bfür (?:den |alle )?(?:LKW|Lkw|Last\S*(?:wagen|verkehr|züge)\b|Schwer(?:last)?verkehr)|(?:LKW|Lkw)-\S*(?:ahr(?:ts?)?verbot|Sperrung)/
const NARROWED =
    /(?:auf|nur(?: noch)?) (ein|zwei|drei|vier|\d)\S* (?:Fahrstreifen|Fahrspur|Spur)\S* (?:verengt|frei|befahrbar)/
const COUNT_WORDS = ['', 'ein', 'zwei', 'drei', 'vier']

export type StatedLimits = Pick<Report, 'bansTrucks' | 'maxWeightT' | 'maxWidthM' | 'speedLimitKmh' | 'lanesLeft'>

const figureIn = (phrases: readonly string[], pattern: RegExp): number | null =>
    toPositiveNumber(firstMatch(phrases, pattern).find((group) => group !== undefined))

/** A limit on a lane or a slip road does not hold for the whole road. */
const isBan = (phrase: string): boolean =>
    /[Gg]esperrt|[Ss]perrung|ahr(?:ts?)?verbot/.test(phrase) &&
    (FOR_SOME_VEHICLES.test(phrase) || TRUCKS.test(phrase)) &&
    partsNamedIn(phrase).every((part) => part === 'carriageway')

export const readStatedLimits = (allPhrases: readonly string[]): StatedLimits => {
    const phrases = allPhrases.filter((phrase) => !isLifted(phrase))
    const bans = phrases.filter(isBan)
    const [count = ''] = firstMatch(phrases, NARROWED)
    return {
        bansTrucks: bans.some((phrase) => TRUCKS.test(phrase)),
        maxWeightT: figureIn(bans, WEIGHT),
        maxWidthM: figureIn(phrases, WIDTH),
        speedLimitKmh: figureIn(phrases, SPEED_LIMIT),
        lanesLeft: toPositiveNumber(/^\d$/.test(count) ? count : String(COUNT_WORDS.indexOf(count))),
    }
}
