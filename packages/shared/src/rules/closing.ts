import type { Report } from '../contract/reports.ts'
import { type Vehicle, type VehicleKind, withDefaults } from '../contract/vehicle.ts'
import type { Barrier } from '../contract/verdict.ts'

export interface PlacedReport {
    item: Report
    takesShutRamp?: boolean
}

type StatedVehicle = Vehicle | null | undefined

// The sign that bans trucks (StVO, sign 253) means those over 3.5 t.
const TRUCK_SIGN_T = 3.5

/** The most that a vehicle of the kind can be taken to measure when the driver has not said. */
const LARGEST: Record<VehicleKind, { widthM: number; weightT: number }> = {
    car: { widthM: 2.2, weightT: 3.5 },
    trailer: { widthM: 2.55, weightT: 7 },
    truck: { widthM: 2.55, weightT: 40 },
}

const shutPartOf = ({ item, takesShutRamp }: PlacedReport): Barrier | null => {
    if (item.isTrafficShifted) return null
    if (takesShutRamp === true || item.subtype === 'ramp') return 'ramp'
    return item.isBlocked || item.subtype === 'full' ? 'carriageway' : null
}

const isOver = (figure: number | undefined, limit: number | null): boolean =>
    figure !== undefined && limit !== null && figure > limit

const isTruckBan = (report: Report): boolean =>
    report.bansTrucks || (report.subtype === 'vehicles' && report.maxWeightT === null && report.maxWidthM === null)

const limitExceeded = (report: Report, { kind, weightT, widthM }: Vehicle): Barrier | null => {
    if (isTruckBan(report)) {
        if (kind === 'truck' && isOver(weightT, report.maxWeightT ?? TRUCK_SIGN_T)) return 'trucks'
    } else if (isOver(weightT, report.maxWeightT)) return 'weight'
    return isOver(widthM, report.maxWidthM) ? 'width' : null
}

/** What shuts the way for this vehicle while the report is in force. */
export const barrierOf = (entry: PlacedReport, vehicle: StatedVehicle): Barrier | null =>
    shutPartOf(entry) ?? (vehicle ? limitExceeded(entry.item, withDefaults(vehicle)) : null)

export const closesTheWay = (entry: PlacedReport, vehicle: StatedVehicle): boolean => barrierOf(entry, vehicle) !== null

/** A limit that the vehicle exceeds, or may for all we know. */
export const limitInQuestion = (report: Report, vehicle: StatedVehicle): Barrier | null => {
    if (vehicle) return limitExceeded(report, { ...LARGEST[vehicle.kind], ...withDefaults(vehicle) })
    if (isTruckBan(report)) return 'trucks'
    if (report.maxWeightT !== null) return 'weight'
    return report.subtype === 'vehicles' ? 'width' : null
}
