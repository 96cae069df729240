import type { Section } from '@motorway-traffic/shared'

/** The operator keeps one list for each road and service. */
export const SERVICE_OF_SECTION = {
    warnings: 'warning',
    closures: 'closure',
    roadworks: 'roadworks',
    parking: 'parking_lorry',
    charging: 'electric_charging_station',
} as const satisfies Record<Section, string>
export type Service = (typeof SERVICE_OF_SECTION)[Section]
