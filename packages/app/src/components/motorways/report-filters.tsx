import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '../ui/segmented-control'

import type { ReportFilter } from './report-lists'
import type { RoadDirections } from './road-directions'
import { SearchField } from './search-field'

const DIRECTIONS = ['forward', 'backward'] as const

interface ReportFiltersProps {
    filter: ReportFilter
    directions: RoadDirections | undefined
    onChange: (filter: ReportFilter) => void
}

export const ReportFilters = ({ filter, directions, onChange }: ReportFiltersProps): ReactElement => {
    const { t } = useTranslation(['motorways', 'reports'])
    return (
        <>
            <SearchField
                label={t('place')}
                value={filter.place}
                onChangeText={(place) => onChange({ ...filter, place })}
            />
            {directions !== undefined && (
                <SegmentedControl
                    label={t('direction')}
                    options={[
                        { value: 'both' as const, label: t('bothDirections') },
                        ...DIRECTIONS.map((value) => {
                            const town = directions.towards[value]
                            return { value, label: `→ ${town}`, spoken: t('reports:towards', { town }) }
                        }),
                    ]}
                    value={filter.direction}
                    onChange={(direction) => onChange({ ...filter, direction })}
                />
            )}
        </>
    )
}
