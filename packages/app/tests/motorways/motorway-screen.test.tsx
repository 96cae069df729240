import { fireEvent, screen } from '@testing-library/react-native'

import { searchRoads } from '../../src/components/motorways/search-roads'
import { backend } from '../support/fake-backend'
import { renderApp } from '../support/render-app'
import { closureAt, letPass, listingOf } from '../support/stored-trips'

const roads = ['A1', 'A7', 'A17', 'A27', 'A64', 'A64a', 'A70', 'A71', 'A100', 'A103'].map((id) => ({
    id,
    displayName: id,
}))
const found = (typed: string) => searchRoads(roads, typed).map(({ id }) => id)

test.each(['A7', 'a 7', '7', ' A-7 ', 'BAB 7', 'Autobahn 7', 'A07'])(
    '"%s" finds A 7, then A 70 and its like',
    (typed) => {
        expect(found(typed)).toEqual(['A7', 'A70', 'A71'])
    }
)

test('a suffix, no number and no motorway', () => {
    expect(found('64 A')[0]).toBe('A64a')
    expect(found('a')).toHaveLength(roads.length)
    for (const typed of ['Köln', 'A 200', 'A 107', '72']) expect(found(typed)).toEqual([])
})

test("a merged row's detail leafs through its reports, and an old one gives its time and is not in force now", async () => {
    const items = ['U7', 'U9'].map((id) => closureAt('Düren', { id, description: [`Text of ${id}`], diversion: 'U 3' }))
    backend.on('/reports', () => listingOf(items))
    await renderApp('MotorwayDetail', { roadId: 'A4' })
    fireEvent.press(await screen.findByRole('tab', { name: 'Closures 1' }))
    fireEvent.press(await screen.findByText(/2 reports/))
    for (const text of ['In force now', 'U 3', 'Text of U7', 'Navigation leads to the closure itself.'])
        await screen.findByText(text)
    fireEvent.press(screen.getByRole('button', { name: 'Next report' }))
    await screen.findByText('Text of U9')

    letPass(3 * 1440)
    expect(screen.queryByText('In force now')).toBeNull()
    expect(screen.getByText(/^Data from \w+ \d+ \w+, \d\d:\d\d$/)).toBeTruthy()
})
