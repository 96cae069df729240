import { render, screen } from '@testing-library/react-native'

import { FindingRow } from '../../src/components/route-list/finding-row'

import { atKm, found, WORKS } from './judged'

test.each([true, false])('a row that is new (%s) says so, to the eye and to a screen reader', (isNew) => {
    const row = { finding: found([atKm(5, WORKS)]).met[0]!, selected: false, isNew, nowMs: Date.now() }
    render(<FindingRow {...row} onOpen={jest.fn()} onShowOnMap={jest.fn()} />)
    expect(screen.queryAllByText('New ·')).toHaveLength(Number(isNew))
    expect(screen.queryAllByLabelText(/^Roadworks · New · 1 of 3 lanes open/)).toHaveLength(Number(isNew))
})
