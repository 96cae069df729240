import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { RouteCheck } from '../../hooks/use-route-check'
import type { Trip } from '../../lib/trip'
import { changeSetting } from '../../stores/settings'
import { DepartureButton } from '../departure/departure-button'
import { DepartureOffers } from '../departure/departure-offers'
import { useOpenDetail } from '../route-list/use-open-detail'
import { DataStatus } from '../status/data-status'
import { failureMessage } from '../status/failure-message'
import { Button } from '../ui/button'
import { ErrorText } from '../ui/error-text'
import { InsetCard } from '../ui/inset-card'
import { Box } from '../ui/primitives'
import { VehicleButton } from '../vehicle/vehicle-button'
import { VerdictLine } from '../verdict/verdict-line'
import type { Ways } from '../ways/use-ways'
import { WayAdvice } from '../ways/way-advice'
import { WaysButton } from '../ways/ways-button'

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
    const departure = { nowMs, onChange: (departAt: string | null) => onChange({ departAt }) }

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
            {answer !== undefined && <VerdictLine answer={answer} avoids={ways.avoided} onOpen={openDetail} />}
            {status}
            {answer !== undefined && <DepartureOffers answer={answer} {...departure} />}
            <WayAdvice ways={ways} onChoose={(through) => onChange({ through })} />
            <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
                {answer !== undefined && <TripFigures answer={answer} />}
                <DepartureButton departAt={trip.departAt} answer={answer} {...departure} />
                <VehicleButton
                    vehicle={trip.vehicle}
                    onChange={(vehicle) => {
                        void changeSetting('vehicle', vehicle)
                        onChange({ vehicle })
                    }}
                />
            </Box>
            {answer !== undefined && <WaysButton ways={ways} onChoose={(through) => onChange({ through })} />}
        </Box>
    )
}
