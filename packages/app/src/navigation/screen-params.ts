import type { ChargingStation, ParkingArea } from '@motorway-traffic/shared'
import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { ReportParams } from '../components/reports/report-params'
import type { Trip } from '../lib/trip'

export type TabParams = Record<'SavedRoutes' | 'Motorways' | 'Services' | 'More', undefined>

// A type, as React Navigation needs an index signature that an interface does not give.
export type StackParams = {
    Tabs: NavigatorScreenParams<TabParams> | undefined
    RouteEditor: { trip: Trip; savedRouteId?: string } | undefined
    RouteResult: { trip: Trip; savedRouteId?: string }
    MotorwayDetail: { roadId: string }
    ReportDetail: ReportParams
    RestAreaDetail: { area: ParkingArea }
    ChargingDetail: { station: ChargingStation }
    ServiceScope: undefined
    Feedback: undefined
    About: undefined
    Licences: undefined
}

export type StackScreen<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
        interface RootParamList extends StackParams {}
    }
}
