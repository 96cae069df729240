import type { ReactElement } from 'react'

import { reportsCall } from '../api/roads'
import { MotorwayReports } from '../components/motorways/motorway-reports'
import { roadName } from '../components/roads/road-name'
import { RoadSign } from '../components/roads/road-sign'
import { RefreshButton } from '../components/status/refresh-button'
import { Page } from '../components/ui/page'
import { useResource } from '../hooks/use-resource'
import type { StackScreen } from '../navigation/screen-params'

export const MotorwayDetailScreen = ({ route, navigation }: StackScreen<'MotorwayDetail'>): ReactElement => {
    const { roadId } = route.params
    const resource = useResource(reportsCall(roadId))
    return (
        <Page
            title={roadName(roadId)}
            badge={<RoadSign roadId={roadId} />}
            actions={<RefreshButton refreshing={resource.refreshing} refresh={resource.refresh} />}
        >
            <MotorwayReports
                roadId={roadId}
                resource={resource}
                onOpen={(report) => navigation.navigate('ReportDetail', { report })}
            />
        </Page>
    )
}
