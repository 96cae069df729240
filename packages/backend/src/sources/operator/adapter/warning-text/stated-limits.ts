import type { Report } from '@motorway-traffic/shared'

import { firstMatch, toPositiveNumber } from '../clean-text.ts'

import { LIFTED } from './phrases.ts'
import { FOR_SOME_VEHICLES, namesOnlyAPart } from './shut-parts.ts'

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d{1,2})?)`
const WEIGHT = new RegExp(`(?:über|ab|mehr als) ${NUMBER} ?(?:t|Tonnen)\\b`)
const WIDTH = new RegExp(`[Bb]reite (?:von |über )?${NUMBER} ?m\\b|über ${NUMBER} ?m Breite`)
const SPEED_LIMIT = new RegExp(`auf ${NUMBER} km/h (?:begrenzt|beschränkt)`)
const TRUCKS = /\bfür (?:den |alle )?(?:LKW|Lkw|Last|Schwer(?:last)?verkehr)/
const NARROWED = /auf (\S+) (?:Fahrstreifen|Fahrspur(?:en)?) verengt/
const COUNT_WORDS = ['', 'einen', 'zwei', 'drei', 'vier']

export type StatedLimits = Pick<Report, 'bansTrucks' | 'maxWeightT' | 'maxWidthM' | 'speedLimitKmh' | 'lanesLeft'>

const figureIn = (phrases: readonly string[], pattern: RegExp): number | null =>
    toPositiveNumber(firstMatch(phrases, pattern).find((group) => group !== undefined))

export const readStatedLimits = (allPhrases: readonly string[]): StatedLimits => {
    const phrases = allPhrases.filter((phrase) => !LIFTED.test(phrase))
    const bans = phrases.filter(
        (phrase) => /[Gg]esperrt|[Ss]perrung/.test(phrase) && FOR_SOME_VEHICLES.test(phrase) && !namesOnlyAPart(phrase)
    )
    const [count = ''] = firstMatch(phrases, NARROWED)
    return {
        bansTrucks: bans.some((phrase) => TRUCKS.test(phrase)),
        maxWeightT: figureIn(bans, WEIGHT),
        maxWidthM: figureIn(phrases, WIDTH),
        speedLimitKmh: figureIn(phrases, SPEED_LIMIT),
        lanesLeft: toPositiveNumber(/^\d$/.test(count) ? count : String(COUNT_WORDS.indexOf(count))),
    }
}
