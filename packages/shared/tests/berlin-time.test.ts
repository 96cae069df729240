import { afterEach, describe, expect, test, vi } from 'vitest'

import { fromBerlinTime, HOUR_MS, toBerlinTime } from '../src/index.ts'

const instantOf = (year, month, day, hour, minute = 0) => fromBerlinTime({ year, month, day, hour, minute })

afterEach(() => vi.unstubAllEnvs())

describe.each(['Europe/London', 'America/New_York', 'Asia/Tokyo', 'Europe/Berlin', 'UTC'])(
    'on a device in %s',
    (zone) => {
        test.each([
            ['24:00 is the end of the day', [2027, 6, 30, 24], '2027-06-30T22:00:00Z'],
            ['an hour that occurs twice is its first', [2026, 10, 25, 2, 30], '2026-10-25T00:30:00Z'],
            ['the hour after it is winter time', [2026, 10, 25, 3], '2026-10-25T02:00:00Z'],
            ['an hour that is skipped moves forward', [2027, 3, 28, 2, 30], '2027-03-28T01:30:00Z'],
        ])('%s', (_, wall, instant) => {
            vi.stubEnv('TZ', zone)
            expect(instantOf(...wall)).toBe(Date.parse(instant))
        })

        test('the night of the spring change is an hour short', () => {
            vi.stubEnv('TZ', zone)
            expect(instantOf(2027, 3, 28, 5) - instantOf(2027, 3, 27, 22)).toBe(6 * HOUR_MS)
            expect(toBerlinTime(Date.parse('2027-03-28T00:30:00Z'))).toMatchObject({ day: 28, hour: 1, minute: 30 })
        })
    }
)
