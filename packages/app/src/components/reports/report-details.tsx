import { hasEnded } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '../../hooks/use-now'
import { formatMoment, joinFacts } from '../../lib/format'
import { SmallMap } from '../map/small-map'
import { SourceLabel } from '../status/source-label'
import { FactLine } from '../ui/fact-line'
import { InsetCard } from '../ui/inset-card'
import { Box, Text } from '../ui/primitives'
import { TitledPart } from '../ui/titled-part'

import { detailFacts } from './detail-facts'
import { effectsOf } from './effect-text'
import { LaneDrawing } from './lane-drawing'
import { type ReportPart, sectionOf } from './report-params'
import { isOldData, stateOf } from './report-state'
import { scheduleLines } from './schedule-text'
import { SummaryLine } from './summary-lines'

export const ReportDetails = ({ part, dataAt }: { part: ReportPart; dataAt: string }): ReactElement => {
    const { t } = useTranslation('reports')
    const nowMs = useNow()
    const { report, passing } = part
    const state = stateOf(part, dataAt, nowMs)
    const dataTime = t('dataFrom', { time: formatMoment(dataAt, nowMs) })
    return (
        <>
            <SourceLabel />
            <SmallMap entry={{ section: sectionOf(part), item: report }} />
            <Box gap="xs">
                <Text variant="heading">{joinFacts(...effectsOf(report, passing))}</Text>
                <Text>{report.title}</Text>
                <Text variant="detailStrong" color={state.applies ? 'works' : 'textSoft'}>
                    {state.text}
                </Text>
                <SummaryLine text={report.isTrafficShifted ? t('shiftedRemark') : ''} />
                <SummaryLine text={dataTime} color={isOldData(dataAt, nowMs) ? 'works' : 'textQuiet'} />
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
