import { expect, it } from 'vitest'

import { confirmList, readList } from '../../src/sources/operator/adapter/read-list.ts'
import { rawIncident } from '../support/operator-items.ts'

const END = '2027-03-10T13:00:00.000Z'
const at = (time: string) => Date.parse(`2027-03-10T${time}:00+01:00`)
const readAt = (time: string, phrases: string) =>
    readList(
        { warning: [rawIncident(`${phrases}, bis 10.03.2027 ca. 14:00 Uhr`)] },
        { roadId: 'A7', section: 'warnings' },
        at(time)
    )
const itemOf = ({ entries }) => [...entries.values()][0].item

it.each([
    ['13:30', 'Unfall, gesperrt', END],
    ['13:59', 'Unfall, gesperrt', null],
    ['14:20', 'Unfall, gesperrt', null],
    ['14:20', 'Bergungsarbeiten, linker Fahrstreifen gesperrt', null],
    ['14:20', 'Mäharbeiten, linker Fahrstreifen gesperrt', END],
])('listed at %s, "%s" until about 14:00 ends at %s', (time, phrases, endAt) => {
    expect(itemOf(readAt(time, phrases)).endAt).toBe(endAt)
})

it('notices an overrun in a list that has not changed', () => {
    const first = readAt('12:00', 'Unfall, gesperrt')
    expect(itemOf(confirmList(first.entries, at('13:00')))).toBe(itemOf(first))
    expect(itemOf(confirmList(first.entries, at('14:01')))).toMatchObject({ isBlocked: true, endAt: null, windows: [] })
})
