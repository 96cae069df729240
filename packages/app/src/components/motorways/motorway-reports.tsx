import {
    type Report,
    REPORT_SECTIONS,
    type ReportsAnswer,
    type ReportSection,
    roadDisplayName,
} from '@motorway-traffic/shared'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '../../hooks/use-now'
import type { Resource } from '../../hooks/use-resource'
import { dataTimeOf } from '../../lib/data-age'
import { formatMoment } from '../../lib/format'
import { MotorwayReportRow } from '../reports/motorway-report-row'
import { SECTION_LOOKS } from '../roads/section-looks'
import { ResourceList } from '../status/resource-list'
import { EmptyState } from '../ui/empty-state'
import { GroupHeading } from '../ui/group-heading'
import { Box } from '../ui/primitives'
import { SegmentedControl } from '../ui/segmented-control'
import { UnderlinedTabs } from '../ui/underlined-tabs'

import { type ReportListRow, reportLists, withClosureHeadings, type WorksPeriod } from './report-lists'

const PERIODS = ['current', 'planned'] as const

interface MotorwayReportsProps {
    roadId: string
    resource: Resource<ReportsAnswer>
    onOpen: (report: Report) => void
}

export const MotorwayReports = ({ roadId, resource, onOpen }: MotorwayReportsProps): ReactElement => {
    const { t } = useTranslation('motorways')
    const nowMs = useNow()
    const [section, setSection] = useState<ReportSection>('warnings')
    const [period, setPeriod] = useState<WorksPeriod>('current')
    const { data } = resource
    const lists = reportLists(data?.items ?? [], nowMs)
    const shown = section === 'roadworks' ? period : section
    const rows: ReportListRow[] =
        shown === 'closures' ? withClosureHeadings(lists.closures) : lists[shown].map((report) => ({ report }))

    // What could not be loaded has no count: a zero would read as a clear road.
    const countOf = (of: ReportSection, reports: readonly Report[]): string => {
        if (data === undefined) return '–'
        return data.sections[of]?.status === 'failed' ? '?' : String(reports.length)
    }
    const tabs = REPORT_SECTIONS.map((value) => ({
        value,
        label: t(`tab.${value}`),
        count: countOf(value, value === 'roadworks' ? [...lists.current, ...lists.planned] : lists[value]),
    }))
    const periods = PERIODS.map((value) => ({ value, label: `${t(value)} (${countOf('roadworks', lists[value])})` }))
    const time = formatMoment(data === undefined ? nowMs : dataTimeOf(data, [section]), nowMs)
    return (
        <>
            <UnderlinedTabs label={t('tabs')} options={tabs} value={section} onChange={setSection} />
            {section === 'roadworks' && (
                <Box paddingHorizontal="l" paddingTop="m" paddingBottom="xs">
                    <SegmentedControl label={t('period')} options={periods} value={period} onChange={setPeriod} />
                </Box>
            )}
            <ResourceList
                key={shown}
                resource={resource}
                sections={[section]}
                data={rows}
                keyExtractor={(row) => ('group' in row ? row.group : row.report.id)}
                getItemType={(row) => ('group' in row ? 'heading' : 'report')}
                renderItem={({ item: row }) =>
                    'group' in row ? (
                        <GroupHeading title={`${t(`group.${row.group}`)} (${row.count})`} />
                    ) : (
                        <MotorwayReportRow report={row.report} nowMs={nowMs} onPress={() => onOpen(row.report)} />
                    )
                }
                empty={
                    <EmptyState
                        icon={SECTION_LOOKS[section].icon}
                        title={t(`empty.${shown}`)}
                        hint={t('emptyHint', { road: roadDisplayName(roadId), time })}
                    />
                }
            />
        </>
    )
}
