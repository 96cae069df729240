import { breakPlan, type RouteCheckAnswer, type RouteItem } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatClock, joinFacts } from '../../lib/format'
import { ListRow } from '../ui/list-row'
import { Box, Text } from '../ui/primitives'

import { shortMoment } from './short-moment'

interface BreakListProps {
    answer: RouteCheckAnswer
    onOpen: (entry: RouteItem) => void
}

/** When each of a truck's breaks is due, and the last places to take it. */
export const BreakList = ({ answer, onOpen }: BreakListProps): ReactElement[] => {
    const { t } = useTranslation('verdict')
    return breakPlan(answer).map(({ dueMs, restAreas }) => (
        <Box key={dueMs}>
            <Text variant="label" role="heading">
                {t('breakDue', { time: shortMoment(dueMs, Date.parse(answer.departAt)) })}
            </Text>
            {restAreas.length === 0 && <Text variant="detail">{t('noRestArea')}</Text>}
            {restAreas.map((area) => (
                <ListRow
                    key={area.item.id}
                    paddingHorizontal="none"
                    paddingVertical="xs"
                    title={area.item.name}
                    detail={joinFacts(
                        t('about', { time: formatClock(area.passAt) }),
                        t('truckSpaces', { count: area.item.truckSpaces ?? 0 })
                    )}
                    onPress={() => onOpen(area)}
                />
            ))}
        </Box>
    ))
}
