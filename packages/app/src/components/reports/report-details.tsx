import { hasEnded, isPassing, periodInForce, type Report, SECTION_OF_KIND } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '../../hooks/use-now'
import { SmallMap } from '../map/small-map'
import { SourceLabel } from '../status/source-label'
import { FactLine } from '../ui/fact-line'
import { InsetCard } from '../ui/inset-card'
import { Box, Text } from '../ui/primitives'
import { TitledPart } from '../ui/titled-part'

import { detailFacts } from './detail-facts'
import { LaneDrawing } from './lane-drawing'
import { roughMoment } from './period-text'
import { scheduleLines } from './schedule-text'

interface ReportDetailsProps {
    report: Report
    /** When the route that it was opened from gets there, and whether it is met then. */
    passing?: { at: string; isMet: boolean }
}

export const ReportDetails = ({ report, passing }: ReportDetailsProps): ReactElement => {
    const { t } = useTranslation('reports')
    const nowMs = useNow()
    const applies = passing?.isMet ?? periodInForce(report, nowMs) !== undefined
    const stateText = (): string => {
        if (report.timeUnreadable) return t('timeUnreadable')
        if (passing === undefined) return t(applies ? 'inForce' : 'notInForce')
        const time = roughMoment(passing.at, nowMs)
        if (isPassing(report)) return applies ? t('onYourWay', { time }) : t('mayHaveCleared')
        return t(applies ? 'inForceOnPassing' : 'notInForceOnPassing', { time })
    }
    return (
        <>
            <SourceLabel />
            <SmallMap entry={{ section: SECTION_OF_KIND[report.kind], item: report }} />
            <Box gap="xs">
                <Text variant="heading">{report.title}</Text>
                <Text variant="detailStrong" color={applies ? 'works' : 'textSoft'}>
                    {stateText()}
                </Text>
            </Box>
            {report.windows.length > 1 && !hasEnded(report, nowMs) && (
                <TitledPart title={t('detail.windows')}>
                    <InsetCard>
                        {scheduleLines(report, nowMs).map((line, index) => (
                            <Text key={index}>{line}</Text>
                        ))}
                    </InsetCard>
                </TitledPart>
            )}
            <InsetCard>
                {detailFacts(report).map((fact) => (
                    <FactLine key={fact.label} {...fact} />
                ))}
            </InsetCard>
            {report.lanes.length > 0 && (
                <TitledPart title={t('detail.lanes')}>
                    <InsetCard gap="m">
                        <LaneDrawing lanes={report.lanes} />
                    </InsetCard>
                </TitledPart>
            )}
            {report.description.length > 0 && (
                <TitledPart title={t('detail.operatorText')}>
                    <Text variant="detail" selectable accessibilityLanguage="de">
                        {report.description.join('\n')}
                    </Text>
                </TitledPart>
            )}
        </>
    )
}
