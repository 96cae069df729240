import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { RouteCheck } from '../../hooks/use-route-check'
import type { Trip } from '../../lib/trip'
import { useOpenDetail } from '../route-list/use-open-detail'
import { DataStatus } from '../status/data-status'
import { failureMessage } from '../status/failure-message'
import { Button } from '../ui/button'
import { ErrorText } from '../ui/error-text'
import { InsetCard } from '../ui/inset-card'
import { Box } from '../ui/primitives'
import { VerdictLine } from '../verdict/verdict-line'
import type { Ways } from '../ways/use-ways'
import { WayAdvice } from '../ways/way-advice'
import { WaysButton } from '../ways/ways-button'

import { DepartureButton } from './departure-button'
import { TripFigures } from './trip-figures'
import type { ChangeTrip } from './use-change-trip'

interface TripSummaryProps {
    trip: Trip
    check: RouteCheck
    ways: Ways
    onChange: ChangeTrip
    nowMs: number
    onEdit: () => void
}

export const TripSummary = ({ trip, check, ways, onChange, nowMs, onEdit }: TripSummaryProps): ReactElement => {
    const { t } = useTranslation('routeResult')
    const { data: answer, failure } = check
    const openDetail = useOpenDetail(answer)
    const mention = answer?.verdict.worst ?? answer?.verdict.closeCall ?? answer?.verdict.vehicleLimits[0]
    const named = answer?.items.find(({ item, alongM }) => item.id === mention?.id && alongM === mention.alongM)

    // Trying again cannot move a point, so its failure leads to the editor.
    const status =
        failure?.pointIndex === undefined ? (
            <DataStatus resource={check} />
        ) : (
            <InsetCard gap="m">
                <ErrorText>{failureMessage(failure, check.points)}</ErrorText>
                <Button look="outlined" icon={Pencil} label={t('edit')} onPress={onEdit} />
            </InsetCard>
        )

    return (
        <Box paddingHorizontal="l" paddingBottom="s" gap="s">
            {answer !== undefined && <VerdictLine answer={answer} onPress={named && (() => openDetail(named))} />}
            {status}
            <WayAdvice ways={ways} onChoose={(through) => onChange({ through })} />
            <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
                {answer !== undefined && <TripFigures answer={answer} />}
                <DepartureButton
                    departAt={trip.departAt}
                    answer={answer}
                    nowMs={nowMs}
                    onChange={(departAt) => onChange({ departAt })}
                />
            </Box>
            {answer !== undefined && <WaysButton ways={ways} onChoose={(through) => onChange({ through })} />}
        </Box>
    )
}
