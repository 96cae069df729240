import '../../src/i18n'

import { detailFacts } from '../../src/components/reports/detail-facts'
import { closureAt } from '../support/stored-trips'

test('midnight starts the day after it and ends the day before it, as in the windows', () => {
    const times = { startAt: '2026-06-29T00:00:00+02:00', endAt: '2026-06-30T00:00:00+02:00' }
    expect(detailFacts(closureAt('Düren', times))).toEqual(
        expect.arrayContaining([
            { label: 'Start', value: 'Mon, 29 Jun 2026, 00:00' },
            { label: 'End', value: 'Mon, 29 Jun 2026, 24:00' },
        ])
    )
})
