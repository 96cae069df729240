import { type Report, SECTION_OF_KIND } from '@motorway-traffic/shared'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Colour } from '../../theme'
import { RoadSign } from '../roads/road-sign'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'

interface ReportSummaryProps {
    report: Report
    /** Adds the motorway's sign. */
    roadId?: string
    /** In place of the report's type. */
    heading?: string
    muted?: boolean
    children?: ReactNode
}

/** What every row of a report holds: the kind's disc and the type, over lines of the caller's choice. */
export const ReportSummary = ({ report, roadId, heading, muted, children }: ReportSummaryProps): ReactElement => {
    const { t } = useTranslation('reports')
    return (
        <Box flex={1} flexDirection="row" gap="m">
            <Disc {...SECTION_LOOKS[SECTION_OF_KIND[report.kind]]} muted={muted} />
            <Box flex={1}>
                <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
                    {roadId !== undefined && <RoadSign roadId={roadId} small />}
                    <Text variant="strong" style={{ flexShrink: 1 }}>
                        {heading ?? t(`type.${report.subtype}`)}
                    </Text>
                </Box>
                {children}
            </Box>
        </Box>
    )
}

/** Takes no room when it has nothing to say. */
export const SummaryLine = ({ text, color = 'textSoft' }: { text: string; color?: Colour }): ReactElement | null =>
    text === '' ? null : (
        <Text variant="detail" color={color} style={{ flexShrink: 1 }}>
            {text}
        </Text>
    )
