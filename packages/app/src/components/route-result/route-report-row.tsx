import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDistance } from '../../lib/format'
import { factsText } from '../reports/report-facts'
import { ReportSummary, SummaryLine } from '../reports/report-summary'
import { Glyph } from '../ui/glyph'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { bearsOnTrip, type Parts } from './list-rows'
import { remarkText, roadOf, stretchText, windowText } from './row-text'

interface RouteReportRowProps {
    /** One report, or the roadworks of one project. */
    parts: Parts
    /** Whether a project's parts are listed below it. */
    open?: boolean
    nowMs: number
    onPress: () => void
}

export const RouteReportRow = ({ parts, open, nowMs, onPress }: RouteReportRowProps): ReactElement => {
    const { t } = useTranslation('routeResult')
    const [first] = parts
    const muted = !bearsOnTrip(first)
    const spanM = Math.max(...parts.map(({ untilM }) => untilM)) - first.alongM
    return (
        <Tappable onPress={onPress} aria-expanded={open} flexDirection="row" paddingLeft="l" paddingVertical="s">
            <ReportSummary report={first.item} roadId={roadOf(first)} muted={muted}>
                <SummaryLine
                    text={parts.map(remarkText).find((remark) => remark !== '') ?? ''}
                    color={muted ? 'routeLine' : 'works'}
                />
                <SummaryLine text={stretchText(parts)} color="text" />
                <SummaryLine
                    text={factsText(parts.map(({ item }) => item))}
                    color={first.section === 'warnings' && !muted ? 'errorText' : 'textSoft'}
                />
                <SummaryLine text={windowText(parts, nowMs)} color="textQuiet" />
                {open !== undefined && (
                    <Box flexDirection="row" alignItems="center" gap="xs">
                        <SummaryLine
                            text={t('parts', { count: parts.length, distance: formatDistance(spanM) })}
                            color="routeLine"
                        />
                        <Glyph icon={open ? ChevronUp : ChevronDown} color="routeLine" size="small" />
                    </Box>
                )}
            </ReportSummary>
        </Tappable>
    )
}
