import '../../src/i18n'

import type { Report, RouteCheckAnswer, RouteOption, Section } from '@motorway-traffic/shared'

import { avoidedBy, suggestWay } from '../../src/components/ways/compare-ways'
import { explanationOf } from '../../src/components/ways/way-words'
import { closureAt, inMinutes, tripMeeting } from '../support/stored-trips'

const SHUT = [closureAt('Düren', { diversion: 'U24' })]
const SHUT_SOON = [closureAt('Düren', { startAt: inMinutes(25) })]

const answerOf = (minutes: number, reports: Report[] = [], failed: Section[] = []): RouteCheckAnswer => {
    const answer = tripMeeting(reports, failed)
    return { ...answer, source: 'live', route: { ...answer.route, durationTrafficS: minutes * 60 } }
}

test.each([
    ['nine minutes are not worth it', answerOf(60), [answerOf(51)], undefined],
    ['ten are', answerOf(60), [answerOf(55), answerOf(50)], ['time', -600]],
    ['a quicker way that is shut is none', answerOf(60), [answerOf(30, SHUT)], undefined],
    ['nor one that is about to be', answerOf(60), [answerOf(30, SHUT_SOON)], undefined],
    ['nor one whose jams are unknown', answerOf(60), [answerOf(30, [], ['warnings'])], undefined],
    ['a closure is avoided at any cost', answerOf(60, SHUT), [answerOf(150), answerOf(61, SHUT)], ['closure', 5400]],
    [
        'with a margin, if that can be had',
        answerOf(60, SHUT),
        [answerOf(65, SHUT_SOON), answerOf(70)],
        ['closure', 600],
    ],
    ['a close call is avoided too', answerOf(60, SHUT_SOON), [answerOf(70)], ['closure', 600]],
    ['shut is no better than shut', answerOf(60, SHUT), [answerOf(30, SHUT)], undefined],
])('%s', (_, shown, others, expected) => {
    const suggestion = suggestWay(
        shown,
        others.map((answer) => ({ through: [], option: undefined, answer }))
    )
    expect(suggestion && [suggestion.reason, suggestion.extraS]).toEqual(expected)
})

test('a way round is told from where it leaves to where it rejoins, with what is not known of it', () => {
    const turning = { lat: 50, lon: 7, roadId: 'A4' }
    const leaves = { ...turning, name: 'Merzenich', isJunction: true }
    const rejoins = { ...turning, name: 'Langerwehe', isJunction: false }
    const deviations = [{ leaves, roads: ['B 264'], rejoins, distanceM: 15_000, offMotorwayM: 14_000 }]
    const through = [{ lat: 50, lon: 7, afterPoint: 0 }]
    const option = { through, deviations, offMotorwayM: 14_000 } as RouteOption
    const answer = answerOf(70)

    expect(explanationOf({ through, option, answer }, avoidedBy(answer, answerOf(60, SHUT)))).toEqual([
        'Leave the A 4 at Merzenich, take the B\u00a0264, join the A 4 near Langerwehe.',
        expect.stringMatching(/^14\skm are off the motorway and not checked/),
        expect.stringContaining('without the diverted traffic'),
        'Signed diversion: U24.',
    ])
})
