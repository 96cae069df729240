import { locatedAnswerSchema } from '../src/api/route-check'

import { closureAt, tripMeeting } from './support/stored-trips'

const POINT = { lat: 50.9, lon: 6.9 }

const isRead = (polyline: unknown, extentCoords: unknown) => {
    const answer = tripMeeting([closureAt('Frechen')])
    return locatedAnswerSchema.safeParse({
        ...answer,
        source: 'sample',
        now: answer.departAt,
        positions: [],
        usedSavedPosition: false,
        route: { ...answer.route, polyline },
        items: answer.items.map((entry) => ({ ...entry, item: { ...entry.item, extentCoords } })),
    }).success
}

test('an answer whose lines hold positions is read', () => {
    expect(isRead([POINT, POINT], [POINT])).toBe(true)
})

test.each([[undefined], [[null]], [[{ lat: 50.9 }]], [[{ ...POINT, lat: '50.9' }]], [[{ ...POINT, lat: 91 }]]])(
    'an answer with the line %j is refused',
    (line) => {
        expect(isRead(line, [POINT])).toBe(false)
        expect(isRead([POINT], line)).toBe(false)
    }
)
