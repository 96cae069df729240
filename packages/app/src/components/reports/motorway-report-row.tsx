import { isPlanned, periodInForce, type Report, startMsOf } from '@motorway-traffic/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDay } from '../../lib/format'
import { sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Tappable } from '../ui/tappable'

import { directionText, factsText, stretchBeyondTitle } from './report-facts'
import { ReportSummary, SummaryLine } from './report-summary'
import { scheduleLines } from './schedule-text'

const SHOWN_SCHEDULE_LINES = 2

interface MotorwayReportRowProps {
    report: Report
    nowMs: number
    onPress: () => void
}

export const MotorwayReportRow = ({ report, nowMs, onPress }: MotorwayReportRowProps): ReactElement => {
    const { t } = useTranslation('reports')
    const planned = isPlanned(report, nowMs)
    const inForce = periodInForce(report, nowMs) !== undefined
    const schedule = scheduleLines(report, nowMs)
    const hidden = schedule.length - SHOWN_SCHEDULE_LINES
    const type = t(`type.${report.subtype}`)
    return (
        <Tappable
            onPress={onPress}
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingHorizontal="l"
            paddingVertical="m"
            borderBottomWidth={sizes.hairline}
            borderColor="hairline"
            pressedColor="recessed"
        >
            <ReportSummary
                report={report}
                heading={planned ? `${formatDay(startMsOf(report))} · ${type}` : type}
                muted={!inForce}
            >
                <SummaryLine text={report.title} color="text" />
                <SummaryLine text={stretchBeyondTitle(report)} />
                <SummaryLine text={directionText(report)} />
                <SummaryLine text={factsText([report])} />
                {!planned && !report.timeUnreadable && report.kind !== 'warning' && (
                    <SummaryLine text={t(inForce ? 'inForce' : 'notInForce')} color={inForce ? 'works' : 'textQuiet'} />
                )}
                <SummaryLine text={schedule.slice(0, SHOWN_SCHEDULE_LINES).join('\n')} color="textQuiet" />
                {hidden > 0 && <SummaryLine text={t('moreWindows', { count: hidden })} color="textQuiet" />}
            </ReportSummary>
            <Glyph icon={ChevronRight} color="textQuiet" />
        </Tappable>
    )
}
