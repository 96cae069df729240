import { isReportEntry } from '@motorway-traffic/shared'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { sizes } from '../../theme'
import { ServiceRow } from '../services/service-row'
import { Glyph } from '../ui/glyph'
import { ListRow } from '../ui/list-row'
import { Text } from '../ui/primitives'

import type { ResultRow } from './list-rows'
import { PlacedRow } from './placed-row'
import { RouteReportRow } from './route-report-row'
import { remarkText } from './row-text'
import type { ListActions } from './use-list-state'
import { useOpenDetail } from './use-open-detail'

interface ResultRowViewProps {
    row: ResultRow
    selected: boolean
    nowMs: number
    actions: ListActions
}

export const ResultRowView = ({ row, selected, nowMs, actions }: ResultRowViewProps): ReactElement => {
    const { t } = useTranslation('routeResult')
    const openDetail = useOpenDetail()

    switch (row.type) {
        case 'filtered':
            return (
                <Text variant="detail" color="textQuiet" paddingHorizontal="l" paddingVertical="m">
                    {t('filteredOut', { count: row.count })}
                </Text>
            )
        case 'nearby':
            return (
                <ListRow
                    title={t('nearby', { count: row.count })}
                    detail={t('nearbyHint')}
                    aria-expanded={row.open}
                    onPress={actions.toggleNearby}
                    trailing={<Glyph icon={row.open ? ChevronUp : ChevronDown} />}
                    borderTopWidth={sizes.hairline}
                    borderBottomWidth={0}
                />
            )
        case 'project':
            return (
                <PlacedRow
                    entry={row.parts[0]}
                    selected={selected}
                    isPart={false}
                    onShowOnMap={() => actions.showOnMap(row.parts)}
                >
                    <RouteReportRow
                        parts={row.parts}
                        open={row.open}
                        nowMs={nowMs}
                        onPress={() => actions.toggleProject(row.key)}
                    />
                </PlacedRow>
            )
        case 'item': {
            const { entry } = row
            const remark = remarkText(entry)
            return (
                <PlacedRow
                    entry={entry}
                    selected={selected}
                    isPart={row.isPart}
                    onShowOnMap={() => actions.showOnMap([entry])}
                >
                    {isReportEntry(entry) ? (
                        <RouteReportRow parts={[entry]} nowMs={nowMs} onPress={() => openDetail(entry)} />
                    ) : (
                        <ServiceRow
                            entry={entry}
                            note={remark === '' ? undefined : remark}
                            trailing={null}
                            borderBottomWidth={0}
                            onPress={() => openDetail(entry)}
                        />
                    )}
                </PlacedRow>
            )
        }
    }
}
