import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { reportsCall } from '../api/roads'
import { MotorwayReports } from '../components/motorways/motorway-reports'
import { RoadSign } from '../components/roads/road-sign'
import { RefreshButton } from '../components/status/refresh-button'
import { Page } from '../components/ui/page'
import { useResource } from '../hooks/use-resource'
import type { StackScreen } from '../navigation/screen-params'

export const MotorwayDetailScreen = ({ route, navigation }: StackScreen<'MotorwayDetail'>): ReactElement => {
    const { t } = useTranslation('motorways')
    const { roadId } = route.params
    const resource = useResource(reportsCall(roadId))
    return (
        <Page
            title={t('title')}
            badge={<RoadSign roadId={roadId} />}
            actions={<RefreshButton refreshing={resource.refreshing} refresh={resource.refresh} />}
        >
            <MotorwayReports
                roadId={roadId}
                resource={resource}
                onOpen={(params) => navigation.navigate('ReportDetail', params)}
            />
        </Page>
    )
}
