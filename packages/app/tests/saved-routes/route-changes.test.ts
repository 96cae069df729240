import type { Report, Section } from '@motorway-traffic/shared'

import { changesSince, seenOn } from '../../src/components/saved-routes/route-changes'
import { closureAt, inMinutes, letPass } from '../support/stored-trips'

import { answerWith, jamAt, worksAt } from './reports'

const ELSEWHERE = { lat: 50.5 }
const DAY = 24 * 60

const see = (reports: Report[], failed: Section[] = []) => seenOn(answerWith(reports, failed), Date.now(), undefined)

const changes = (before: Report[], minutes: number, after: Report[], failed: Section[] = []) => {
    const seen = see(before)
    letPass(minutes)
    const { newIds, gone } = changesSince(seen, answerWith(after, failed), Date.now())
    return { newIds, gone: gone.map(({ id }) => id) }
}

const NONE = { newIds: [], gone: [] }

test('roadworks that were not there are new, and ones that went are not told', () => {
    const [stays, goes, comes] = [worksAt('a'), worksAt('b', { lat: 51 }), worksAt('c', ELSEWHERE)]
    expect(changes([stays, goes], DAY, [stays, comes])).toEqual({ newIds: ['c'], gone: [] })
})

test.each([
    ['a project’s next phase', worksAt('v1', { projectId: 'p' }), worksAt('v2', { projectId: 'p', ...ELSEWHERE })],
    ['works issued again in the same place', worksAt('v1'), worksAt('v2', { lat: 50.001 })],
    ['a closure issued again', closureAt('v1'), closureAt('v2', { endAt: inMinutes(DAY) })],
    ['a jam whose tail has moved', jamAt('v1'), jamAt('v2', { lat: 50.02 })],
])('%s is no change', (_, before, after) => {
    expect(changes([before], 30, [after])).toEqual(NONE)
})

test('today’s jam is new though yesterday’s stood there, and so is an accident in a known jam', () => {
    expect(changes([jamAt('old')], DAY, [jamAt('today')]).newIds).toEqual(['today'])
    expect(changes([jamAt('jam')], 5, [jamAt('jam'), jamAt('crash', { subtype: 'accident' })]).newIds).toEqual([
        'crash',
    ])
})

test('announced works are new once they have begun', () => {
    const works = worksAt('a', { startAt: inMinutes(DAY) })
    expect(changes([works], 60, [works])).toEqual(NONE)
    expect(changes([works], DAY, [works]).newIds).toEqual(['a'])
})

test('a project’s next closure is new, and the place does not count as open', () => {
    const weekend = (id: string, days: number) =>
        closureAt(id, { projectId: 'p', startAt: inMinutes(days * DAY), endAt: inMinutes((days + 2) * DAY) })
    expect(changes([weekend('first', 0)], 3 * DAY, [weekend('second', 7)])).toEqual({ newIds: ['second'], gone: [] })
})

test('a closure that ended or was called off has gone, unlike one that came and went unseen', () => {
    const ended = closureAt('ended', { endAt: inMinutes(120) })
    const calledOff = closureAt('off', { lat: 51, startAt: inMinutes(5 * DAY) })
    const lastNight = closureAt('night', { lat: 52, startAt: inMinutes(600), endAt: inMinutes(900) })
    expect(changes([ended, calledOff, lastNight], DAY, []).gone).toEqual(['ended', 'off'])
})

test('a failed section makes nothing look gone, nor new when it is back', () => {
    const closure = closureAt('a')
    expect(changes([closure], 10, [], ['closures'])).toEqual(NONE)

    const afterFailure = seenOn(answerWith([], ['closures']), Date.now(), see([closure]))
    expect(changesSince(afterFailure, answerWith([closure]), Date.now())).toEqual(NONE)
    expect(changesSince(see([], ['closures']), answerWith([closure]), Date.now())).toEqual(NONE)
})

test('a closure that is merely off a changed way has not gone', () => {
    const seen = see([closureAt('a')])
    const answer = answerWith([])
    expect(changesSince(seen, { ...answer, route: { ...answer.route, distanceM: 40_000 } }, Date.now())).toEqual(NONE)
})
