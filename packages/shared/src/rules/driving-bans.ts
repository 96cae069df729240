import { withDefaults } from '../contract/vehicle.ts'
import type { DrivingBan } from '../contract/verdict.ts'

import { fromBerlinTime } from './berlin-time.ts'
import { DAY_MS } from './durations.ts'
import type { TripContext } from './trip-context.ts'

const HEAVY_TRUCK_T = 7.5

// StVO § 30 (4), by month and day or by days after Easter Sunday. The regional ones hold in some states only.
const HOLIDAYS = { dates: ['1-1', '5-1', '10-3', '12-25', '12-26'], afterEaster: [-2, 1, 39, 50] }
const REGIONAL_HOLIDAYS = { dates: ['10-31', '11-1'], afterEaster: [60] }

const HOURS: Record<DrivingBan['kind'], [from: number, to: number]> = {
    sunday: [0, 22],
    holiday: [0, 22],
    'regional-holiday': [0, 22],
    'summer-saturday': [7, 20],
}

/** Lichtenberg's form of Gauss's formula. Like every day here, it is held as its midnight in UTC. */
const easterSunday = (year: number): number => {
    const century = Math.floor(year / 100)
    const leapShift = Math.floor((3 * century + 3) / 4)
    const cycle = year % 19
    const seed = (19 * cycle + 15 + leapShift - Math.floor((8 * century + 13) / 25)) % 30
    const fullMoon = 21 + seed - Math.floor((seed + Math.floor(cycle / 11)) / 29)
    const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - leapShift) % 7)
    return Date.UTC(year, 2, fullMoon + 7 - ((fullMoon - firstSunday) % 7))
}

const kindOfBan = (day: Date): DrivingBan['kind'] | null => {
    const month = day.getUTCMonth() + 1
    const isOneOf = ({ dates, afterEaster }: typeof HOLIDAYS): boolean =>
        dates.includes(`${month}-${day.getUTCDate()}`) ||
        afterEaster.includes((day.getTime() - easterSunday(day.getUTCFullYear())) / DAY_MS)
    if (day.getUTCDay() === 0) return 'sunday'
    if (isOneOf(HOLIDAYS)) return 'holiday'
    if (isOneOf(REGIONAL_HOLIDAYS)) return 'regional-holiday'
    return day.getUTCDay() === 6 && (month === 7 || month === 8) ? 'summer-saturday' : null
}

const banOn = (date: Date): DrivingBan[] => {
    const kind = kindOfBan(date)
    if (kind === null) return []
    const day = { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate(), minute: 0 }
    const at = (hour: number): string => new Date(fromBerlinTime({ ...day, hour })).toISOString()
    return [{ kind, startAt: at(HOURS[kind][0]), endAt: at(HOURS[kind][1]) }]
}

// Asking the time zone is slow, and every departure of a truck asks for the same few days.
const bansByDay = new Map<number, DrivingBan[]>()

const bansOnDay = (day: number): DrivingBan[] => {
    const bans = bansByDay.get(day) ?? banOn(new Date(day * DAY_MS))
    bansByDay.set(day, bans)
    return bans
}

/** The bans for this vehicle that are in force at some time between the two instants. */
export const drivingBans = (fromMs: number, toMs: number, vehicle: TripContext['vehicle']): DrivingBan[] => {
    if (vehicle?.kind !== 'truck' || (withDefaults(vehicle).weightT ?? 0) <= HEAVY_TRUCK_T) return []
    // A ban ends on its own date in UTC, but may begin on the one before.
    const [firstDay, lastDay] = [Math.floor(fromMs / DAY_MS), Math.floor(toMs / DAY_MS) + 1]
    return Array.from({ length: lastDay - firstDay + 1 }, (_, ahead) => firstDay + ahead)
        .flatMap(bansOnDay)
        .filter(({ startAt, endAt }) => Date.parse(startAt) < toMs && Date.parse(endAt) > fromMs)
}
