import { SECTION_OF_KIND } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { HandOffButton } from '../components/hand-off/hand-off-button'
import { ReportDetails } from '../components/reports/report-details'
import { RoadSign } from '../components/roads/road-sign'
import { SECTION_LOOKS } from '../components/roads/section-looks'
import { Disc } from '../components/ui/disc'
import { Page } from '../components/ui/page'
import { Box } from '../components/ui/primitives'
import { ScrollBody } from '../components/ui/scroll-body'
import type { StackScreen } from '../navigation/screen-params'

export const ReportDetailScreen = ({ route: { params } }: StackScreen<'ReportDetail'>): ReactElement => {
    const { t } = useTranslation('reports')
    const { report, passing } = params
    return (
        <Page
            title={t(`type.${report.subtype}`)}
            badge={<Disc {...SECTION_LOOKS[SECTION_OF_KIND[report.kind]]} />}
            actions={
                <Box paddingRight="m">
                    <RoadSign roadId={report.roadId} />
                </Box>
            }
            footer={<HandOffButton to={report} />}
        >
            <ScrollBody>
                <ReportDetails report={report} passing={passing} />
            </ScrollBody>
        </Page>
    )
}
