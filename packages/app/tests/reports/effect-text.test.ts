import '../../src/i18n'

import type { Report } from '@motorway-traffic/shared'

import { effectsOf } from '../../src/components/reports/effect-text'
import { lanesText } from '../../src/components/reports/lane-text'
import { ALL_OPEN, JAM, WORKS } from '../route-list/judged'
import { closureAt } from '../support/stored-trips'

const HAZARD = { kind: 'warning', subtype: 'hazard', isBlocked: false } as const
const RAMP = { subtype: 'ramp', isBlocked: false, onRamp: true } as const

const reading = (report: Partial<Report>, meeting = {}) =>
    effectsOf(closureAt('Düren', report), meeting).join(' · ').replace(/\s/g, ' ')

test.each<[Partial<Report>, string]>([
    [{ ...HAZARD, hazard: 'objects', shut: ['left-lane'] }, 'Objects on the road · left lane closed'],
    [{ ...HAZARD, hazard: 'breakdown', lanesLeft: 1 }, 'Broken-down vehicle · 1 lane open'],
    [{ ...HAZARD, hazard: 'fire', shut: ['carriageway'], isBlocked: true }, 'Full closure · Fire'],
    [{ ...HAZARD, shut: ['right-lane', 'middle-lane'] }, 'Hazard · middle and right lanes closed'],
    [{ ...JAM, delayS: null }, 'Jam · delay not reported'],
    [{ ...RAMP, rampKind: 'exit' }, 'Exit closed'],
    [{ ...RAMP, rampKind: 'entry' }, 'Entry closed'],
    [RAMP, 'Slip road closed'],
    [{ isBlocked: false, isTrafficShifted: true }, 'Traffic shifted'],
    [{ subtype: 'vehicles', isBlocked: false, bansTrucks: true, maxWeightT: 7.5 }, 'No trucks over 7.5 t'],
    [{ subtype: 'vehicles', isBlocked: false }, 'Vehicle ban'],
    [{ ...WORKS, speedLimitKmh: 60, maxWidthM: 3.5 }, '1 of 3 lanes open · max. 60 km/h · max. width 3.5 m'],
    [{ ...WORKS, lanes: ALL_OPEN, maxWidthM: 5.5 }, 'Narrow lanes'],
    [{ ...WORKS, lanes: ALL_OPEN, speedLimitKmh: 120 }, 'Roadworks · max. 120 km/h'],
    [{ ...WORKS, lanes: ALL_OPEN, onRamp: true, rampKind: 'entry' }, 'Works on the entry'],
])('%j reads "%s"', (report, text) => {
    expect(reading(report)).toBe(text)
})

test('a warning leads with its shut exit only for a trip that takes it', () => {
    const report = { ...HAZARD, hazard: 'flooding', shut: ['exit'] } satisfies Partial<Report>
    expect(reading(report)).toBe('Flooding · exit closed')
    expect(reading(report, { takesShutRamp: true })).toBe('Exit closed · Flooding')
})

test('lanes are counted, not listed one by one, and the median is left out', () => {
    expect(lanesText(['barrier', 'closed', 'closed', 'open', 'edge', 'shoulder'])).toBe(
        '2 lanes closed, 1 lane open, hard shoulder'
    )
    expect(lanesText(['oncoming', 'oncoming', 'barrier', 'open', 'edge', 'closed'])).toBe(
        'oncoming traffic, barrier, 1 lane open, hard shoulder closed'
    )
})
