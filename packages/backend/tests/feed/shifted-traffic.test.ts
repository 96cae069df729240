import { expect, it } from 'vitest'

import { readList } from '../../src/sources/operator/adapter/read-list.ts'
import { rawClosure, worksText } from '../support/operator-items.ts'

import { readItems } from './read-item.ts'

const RUNNING = ['SEPARATE', 'ARROW_DOWN', 'CLOSED', 'BORDER_RIGHT', 'ARROW_DOWN']

const phase = (from: string, until: string, symbols = RUNNING, fields = {}) =>
    rawClosure({
        identifier: `2027-000202--${from}`,
        impact: { symbols },
        description: worksText([
            'Zeitraum dieser Bauphase:',
            `Beginn: ${from} um 05:00 Uhr`,
            `Ende: ${until} um 05:00 Uhr`,
        ]),
        ...fields,
    })

const week = phase('01.03.27', '08.03.27')

it.each([
    ['months with running lanes', [phase('01.03.27', '01.06.27')], [true]],
    ['two weeks exactly', [phase('01.03.27', '15.03.27')], [false]],
    ['months with no running lane', [phase('01.03.27', '01.06.27', ['SEPARATE', 'CLOSED'])], [false]],
    [
        'only the other carriageway running',
        [phase('01.03.27', '01.06.27', ['ARROW_DOWN', 'SEPARATE', 'CLOSED'])],
        [false],
    ],
    ['a week and its next phase', [week, phase('08.03.27', '20.03.27')], [true, true]],
    ['a week, a break, and more', [week, phase('09.03.27', '20.04.27')], [false, true]],
    ['a week, then shut outright', [week, phase('08.03.27', '20.04.27', ['SEPARATE', 'CLOSED'])], [false, false]],
    [
        'a week, then a phase elsewhere',
        [week, phase('08.03.27', '20.04.27', RUNNING, { coordinate: { lat: 52.2, long: 10.1 } })],
        [false, true],
    ],
])('%s', (_, items, shifted) => {
    expect(readItems('closures', items)).toMatchObject(
        shifted.map((isTrafficShifted) => ({ subtype: 'full', isTrafficShifted, isBlocked: !isTrafficShifted }))
    )
})

it('keeps an entry as it is while its mark holds, and closes again when the next phase is withdrawn', () => {
    const read = (closure, earlier?) => readList({ closure }, { roadId: 'A7', section: 'closures' }, 0, earlier).entries
    const both = [week, phase('08.03.27', '20.04.27')]
    const first = read(both)
    expect([...read(both, first).values()][0]).toBe([...first.values()][0])
    expect([...read([week], first).values()]).toMatchObject([{ item: { isBlocked: true } }])
})
