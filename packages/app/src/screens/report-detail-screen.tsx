import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { HandOffButton } from '../components/hand-off/hand-off-button'
import { PartSwitch } from '../components/reports/part-switch'
import { ReportDetails } from '../components/reports/report-details'
import { roadOf, sectionOf } from '../components/reports/report-params'
import { RoadSign } from '../components/roads/road-sign'
import { SECTION_LOOKS } from '../components/roads/section-looks'
import { Disc } from '../components/ui/disc'
import { Page } from '../components/ui/page'
import { Box, Text } from '../components/ui/primitives'
import { ScrollBody } from '../components/ui/scroll-body'
import type { StackScreen } from '../navigation/screen-params'
import { maxTextGrowth } from '../theme'

export const ReportDetailScreen = ({ route: { params } }: StackScreen<'ReportDetail'>): ReactElement => {
    const { t } = useTranslation('reports')
    const [index, setIndex] = useState(0)
    const parts = [params, ...(params.others ?? [])]
    const part = parts[index] ?? params
    const section = sectionOf(part)
    return (
        <Page
            title={t(`detail.title.${section}`)}
            badge={<Disc {...SECTION_LOOKS[section]} />}
            actions={
                <Box paddingRight="m">
                    <RoadSign roadId={roadOf(part)} />
                </Box>
            }
            footer={
                <>
                    {section === 'closures' && (
                        <Text variant="detail" textAlign="center" maxFontSizeMultiplier={maxTextGrowth.bar}>
                            {t('detail.leadsToClosure')}
                        </Text>
                    )}
                    <HandOffButton to={part.report} />
                </>
            }
        >
            {parts.length > 1 && <PartSwitch index={index} count={parts.length} onChange={setIndex} />}
            <ScrollBody>
                <ReportDetails part={part} dataAt={params.dataAt} />
            </ScrollBody>
        </Page>
    )
}
