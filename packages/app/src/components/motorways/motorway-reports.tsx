import { REPORT_SECTIONS, type ReportsAnswer, type ReportSection, roadDisplayName } from '@motorway-traffic/shared'
import Search from 'lucide-react-native/icons/search'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '../../hooks/use-now'
import type { Resource } from '../../hooks/use-resource'
import { dataTimeOf } from '../../lib/data-age'
import { formatMoment } from '../../lib/format'
import { sizes } from '../../theme'
import type { ReportParams } from '../reports/report-params'
import { SECTION_LOOKS } from '../roads/section-looks'
import { DataStatus } from '../status/data-status'
import { ResourceList } from '../status/resource-list'
import { EmptyState } from '../ui/empty-state'
import { GroupHeading } from '../ui/group-heading'
import { Box, Text } from '../ui/primitives'
import { SegmentedControl } from '../ui/segmented-control'
import { UnderlinedTabs } from '../ui/underlined-tabs'

import { motorwayEntries, type MotorwayEntry } from './motorway-entries'
import { MotorwayEntryRow } from './motorway-entry-row'
import { ReportFilters } from './report-filters'
import { filterEntries, type ReportFilter, reportLists, rowsOf, type WorksPeriod } from './report-lists'
import { roadDirections } from './road-directions'

const PERIODS = ['current', 'planned'] as const
const NO_FILTER: ReportFilter = { direction: 'both', place: '' }
const NO_REPORTS: never[] = []
// A list that fits on one screen needs no filter.
const LONGEST_UNFILTERED = 5

interface MotorwayReportsProps {
    roadId: string
    resource: Resource<ReportsAnswer>
    onOpen: (params: ReportParams) => void
}

export const MotorwayReports = ({ roadId, resource, onOpen }: MotorwayReportsProps): ReactElement => {
    const { t } = useTranslation('motorways')
    const nowMs = useNow()
    const [section, setSection] = useState<ReportSection>('warnings')
    const [period, setPeriod] = useState<WorksPeriod>('current')
    const [chosenFilter, setFilter] = useState(NO_FILTER)
    const { data } = resource
    const reports = data?.items ?? NO_REPORTS
    // By hand: the compiler would word every report again with each letter that is typed.
    const entries = useMemo(() => motorwayEntries(reports, nowMs), [reports, nowMs])
    const directions = useMemo(() => roadDirections(reports), [reports])
    const filter = directions === undefined ? { ...chosenFilter, direction: NO_FILTER.direction } : chosenFilter
    const lists = reportLists(filterEntries(entries, filter, directions))
    const shown = section === 'roadworks' ? period : section
    const unfiltered = reportLists(entries)[shown].length
    const isFiltered = filter.direction !== 'both' || filter.place !== ''

    // What could not be loaded has no count: a zero would read as a clear road.
    const countOf = (of: ReportSection, count: number): string => {
        if (data === undefined) return '–'
        return data.sections[of]?.status === 'failed' ? '?' : String(count)
    }
    const tabs = REPORT_SECTIONS.map((value) => ({
        value,
        label: t(`tab.${value}`),
        count: countOf(
            value,
            value === 'roadworks' ? lists.current.length + lists.planned.length : lists[value].length
        ),
    }))
    const periods = PERIODS.map((value) => ({
        value,
        label: `${t(value)} (${countOf('roadworks', lists[value].length)})`,
    }))
    const dataMs = data === undefined ? nowMs : dataTimeOf(data, [section])
    const open = ({ reports: [report, ...others] }: MotorwayEntry): void =>
        onOpen({ report, others: others.map((other) => ({ report: other })), dataAt: new Date(dataMs).toISOString() })

    const { forward = '', backward = '' } = directions?.towards ?? {}
    const [from, to] = filter.direction === 'backward' ? [forward, backward] : [backward, forward]
    const header = (
        <>
            <DataStatus resource={resource} sections={[section]} inset />
            <Box paddingHorizontal="l" paddingVertical="xs" gap="s">
                {section === 'roadworks' && (
                    <SegmentedControl label={t('period')} options={periods} value={period} onChange={setPeriod} />
                )}
                {(isFiltered || unfiltered > LONGEST_UNFILTERED) && (
                    <ReportFilters filter={filter} directions={directions} onChange={setFilter} />
                )}
                {directions !== undefined && lists[shown].length > 1 && (
                    <Text variant="caption">{t('order', { from, to })}</Text>
                )}
            </Box>
        </>
    )
    const empty =
        unfiltered > 0 ? (
            <EmptyState icon={Search} title={t('filteredOut')} hint={t('filteredOutHint', { count: unfiltered })} />
        ) : (
            <EmptyState
                icon={SECTION_LOOKS[section].icon}
                title={t(`empty.${shown}`)}
                hint={t('emptyHint', { road: roadDisplayName(roadId), time: formatMoment(dataMs, nowMs) })}
            />
        )
    return (
        <>
            <UnderlinedTabs label={t('tabs')} options={tabs} value={section} onChange={setSection} />
            <ResourceList
                key={section}
                drawDistance={sizes.rowsAhead}
                resource={resource}
                sections={[section]}
                data={rowsOf(shown, lists[shown])}
                keyExtractor={(row) => ('heading' in row ? row.heading : row.entry.reports[0].id)}
                getItemType={(row) => ('heading' in row ? 'heading' : 'report')}
                renderItem={({ item: row }) =>
                    'heading' in row ? (
                        <GroupHeading title={row.heading} />
                    ) : (
                        <MotorwayEntryRow entry={row.entry} onPress={() => open(row.entry)} />
                    )
                }
                ListHeaderComponent={header}
                empty={empty}
            />
        </>
    )
}
