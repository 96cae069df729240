import { z } from 'zod'

export const vehicleKindSchema = z.enum(['car', 'trailer', 'truck'])
export type VehicleKind = z.infer<typeof vehicleKindSchema>

export const vehicleSchema = z.object({
    kind: vehicleKindSchema,
    topSpeedKmh: z.number().min(60).max(250).optional().describe('80 for a trailer or truck unless stated.'),
    widthM: z.number().min(1).max(8).optional().describe('2.55 for a truck unless stated.'),
    weightT: z.number().min(0.1).max(200).optional().describe('40 for a truck unless stated.'),
})
export type Vehicle = z.infer<typeof vehicleSchema>

const DEFAULTS: Record<VehicleKind, Omit<Vehicle, 'kind'>> = {
    car: {},
    trailer: { topSpeedKmh: 80 },
    truck: { topSpeedKmh: 80, widthM: 2.55, weightT: 40 },
}

export const withDefaults = (vehicle: Vehicle): Vehicle => ({ ...DEFAULTS[vehicle.kind], ...vehicle })
