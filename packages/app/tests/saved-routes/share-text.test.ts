import { shareText } from '../../src/components/share/share-text'
import '../../src/i18n'
import { MY_LOCATION_ID } from '../../src/lib/my-location'
import { closureAt, pointsThrough } from '../support/stored-trips'

import { answerWith, jamAt, worksAt } from './reports'

test('it holds the route, times, verdict, the three worst reports and the data’s time, and no coordinates', () => {
    Date.now = () => Date.parse('2026-06-19T17:00+02:00')
    const here = { label: 'My location', placeId: MY_LOCATION_ID, lat: 48.7758, lon: 9.1829, order: 0 }
    const reports = [
        worksAt('Frechen', { speedLimitKmh: null }),
        worksAt('Kerpen'),
        jamAt('Merzenich'),
        closureAt('Düren'),
    ]
    const text = shareText([here, ...pointsThrough('Aachen')], { ...answerWith(reports), source: 'sample' })
    expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([
        'My location → Aachen',
        'Leaving Fri 19 Jun, 17:00 · arriving about 17:55',
        expect.stringMatching(/^A 4 closed at Düren/),
        expect.stringMatching(/^• A 4 Düren: .*clos/i),
        '• A 4 Merzenich: Jam, +10 min',
        expect.stringMatching(/^• A 4 Kerpen: .*60/),
        'Data from Fri 19 Jun, 17:00 · Sample data, not real traffic',
    ])
    expect(text).not.toMatch(/48[.,]7|9[.,]18/)
})
