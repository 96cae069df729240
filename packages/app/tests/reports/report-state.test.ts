import type { Report, RouteReport } from '@motorway-traffic/shared'

import { stateOf } from '../../src/components/reports/report-state'
import { atKm, JAM, judged } from '../route-list/judged'
import { closureAt, inMinutes } from '../support/stored-trips'

const THREE_DAYS = 3 * 1440

const stateNow = (report: Partial<Report>, ageMinutes: number) =>
    stateOf({ report: closureAt('Düren', report) }, inMinutes(-ageMinutes), Date.now()).text

const stateOnTrip = (...entry: Parameters<typeof atKm>) => {
    const { item, ...passing } = judged([atKm(...entry)])[0] as RouteReport
    return stateOf({ report: item, passing }, inMinutes(0), Date.now())
}

test('only recent data is said to be in force now', () => {
    expect(stateNow({}, 2)).toBe('In force now')
    expect(stateNow({}, THREE_DAYS)).toBe('Scheduled for now, but the data is old')
    expect(stateNow(JAM, THREE_DAYS)).toBe('Reported earlier, may have cleared')
    expect(stateNow({ endAt: inMinutes(-60) }, THREE_DAYS)).toBe('Due to have ended')
})

test('works between two windows are under way, and those before their first are not', () => {
    const windows = [-600, 600].map((start) => ({ startAt: inMinutes(start), endAt: inMinutes(start + 60) }))
    expect(stateNow({ windows, startAt: inMinutes(-600) }, 0)).toBe('Under way, paused at the moment')
    expect(stateNow({ startAt: inMinutes(600) }, 0)).toBe('Not in force now')
})

test("opened from a route, it keeps that trip's side and time", () => {
    expect(stateOnTrip(5, {}, { relevance: 'other-direction' })).toEqual({
        text: 'In the other direction, not on your side',
        applies: false,
    })
    expect(stateOnTrip(400, { endAt: inMinutes(60) }).text).toMatch(/^Not in force when you pass, .*about \d\d:\d\d$/)
    expect(stateOnTrip(5, { startAt: inMinutes(20) })).toMatchObject({
        text: expect.stringMatching(/^Close call/),
        applies: true,
    })
    expect(stateOnTrip(300, JAM).text).toMatch(/may be gone by then$/)
})
