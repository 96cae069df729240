import { fireEvent, screen } from '@testing-library/react-native'

import { searchRoads } from '../src/components/motorways/search-roads'

import { backend } from './support/fake-backend'
import { renderApp } from './support/render-app'
import { closureAt, listingOf } from './support/stored-trips'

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
    expect(found('Köln')).toEqual([])
})

test('full closures stand before closed slip roads, each in order along the road', async () => {
    const items = [closureAt('Aachen', { subtype: 'ramp' }), closureAt('Weisweiler'), closureAt('Düren')]
    backend.on('/reports', () => listingOf(items))
    await renderApp('MotorwayDetail', { roadId: 'A4' })
    fireEvent.press(await screen.findByRole('tab', { name: 'Closures 3' }))
    const texts = await screen.findAllByText(/^(A 4 at|Full closures|Closed slip roads)/)
    expect(texts.map(({ props }) => props.children)).toEqual([
        'Full closures (2)',
        'A 4 at Weisweiler',
        'A 4 at Düren',
        'Closed slip roads (1)',
        'A 4 at Aachen',
    ])
})
