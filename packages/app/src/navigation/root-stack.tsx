import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { AboutScreen } from '../screens/about-screen'
import { ChargingDetailScreen } from '../screens/charging-detail-screen'
import { FeedbackScreen } from '../screens/feedback-screen'
import { LicencesScreen } from '../screens/licences-screen'
import { MotorwayDetailScreen } from '../screens/motorway-detail-screen'
import { ReportDetailScreen } from '../screens/report-detail-screen'
import { RestAreaDetailScreen } from '../screens/rest-area-detail-screen'
import { RouteEditorScreen } from '../screens/route-editor-screen'
import { RouteResultScreen } from '../screens/route-result-screen'
import { ServiceScopeScreen } from '../screens/service-scope-screen'

import { ScreenGuard } from './screen-guard'
import type { StackParams } from './screen-params'
import { Tabs } from './tabs'

const { Navigator, Screen } = createNativeStackNavigator<StackParams>()

export const RootStack = (): ReactElement => (
    <Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <ScreenGuard isTab={route.name === 'Tabs'}>{children}</ScreenGuard>}
    >
        <Screen name="Tabs" component={Tabs} />
        <Screen name="RouteEditor" component={RouteEditorScreen} />
        <Screen name="RouteResult" component={RouteResultScreen} />
        <Screen name="MotorwayDetail" component={MotorwayDetailScreen} />
        <Screen name="ReportDetail" component={ReportDetailScreen} />
        <Screen name="RestAreaDetail" component={RestAreaDetailScreen} />
        <Screen name="ChargingDetail" component={ChargingDetailScreen} />
        <Screen name="ServiceScope" component={ServiceScopeScreen} />
        <Screen name="Feedback" component={FeedbackScreen} />
        <Screen name="About" component={AboutScreen} />
        <Screen name="Licences" component={LicencesScreen} />
    </Navigator>
)
