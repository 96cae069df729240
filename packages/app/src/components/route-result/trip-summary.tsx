import LocateOff from 'lucide-react-native/icons/locate-off'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useEarlierStart } from '../../hooks/use-earlier-start'
import type { RouteCheck } from '../../hooks/use-route-check'
import type { Trip } from '../../lib/trip'
import { changeSetting } from '../../stores/settings'
import { DepartureButton } from '../departure/departure-button'
import { DepartureOffers } from '../departure/departure-offers'
import { useOpenDetail } from '../route-list/use-open-detail'
import { UsualTripChoice } from '../saved-routes/usual-trip-choice'
import { DataStatus } from '../status/data-status'
import { failureMessage } from '../status/failure-message'
import { Notice } from '../status/notice'
import { Button } from '../ui/button'
import { ErrorText } from '../ui/error-text'
import { InsetCard } from '../ui/inset-card'
import { Box, Text } from '../ui/primitives'
import { VehicleButton } from '../vehicle/vehicle-button'
import { VerdictLine } from '../verdict/verdict-line'
import { riskOf } from '../ways/compare-ways'
import type { Ways } from '../ways/use-ways'
import { WayAdvice } from '../ways/way-advice'
import { explanationOf } from '../ways/way-words'
import { WaysButton } from '../ways/ways-button'

import type { ChangeTrip } from './use-change-trip'

interface TripSummaryProps {
    trip: Trip
    savedRouteId: string | undefined
    check: RouteCheck
    /** A sentence for each closure that has gone since the route was last opened. */
    gone: readonly string[]
    ways: Ways
    onChange: ChangeTrip
    nowMs: number
    onEdit: () => void
}

export const TripSummary = (props: TripSummaryProps): ReactElement => {
    const { trip, savedRouteId, check, gone, ways, onChange, nowMs, onEdit } = props
    const { t } = useTranslation(['routeResult', 'savedRoutes'])
    const startsEarlier = useEarlierStart(trip.points, check.received)
    const { data: answer, failure } = check
    const openDetail = useOpenDetail(answer)
    const departure = { nowMs, onChange: (departAt: string | null) => onChange({ departAt }) }
    const chooseWay = (through: Trip['through']): void => onChange({ through })
    const wayRound = ways.avoided.length > 0 ? explanationOf(ways.shown, ways.avoided) : []

    // Trying again cannot move a point, so its failure leads to the editor.
    const status =
        failure?.pointIndex === undefined ? (
            <DataStatus resource={{ ...check, usedSavedPosition: check.usedSavedPosition && !startsEarlier }} />
        ) : (
            <InsetCard gap="m">
                <ErrorText>{failureMessage(failure, check.points)}</ErrorText>
                <Button look="outlined" icon={Pencil} label={t('edit')} onPress={onEdit} />
            </InsetCard>
        )

    return (
        <Box paddingHorizontal="l" gap="s">
            {startsEarlier && <Notice icon={LocateOff} title={t('savedRoutes:earlierStart')} />}
            {answer !== undefined && <VerdictLine answer={answer} avoids={ways.avoided} onOpen={openDetail} />}
            {gone.length > 0 && <Text variant="detail">{gone.join('\n')}</Text>}
            {wayRound.length > 0 && (
                <Text variant="caption" color="textSoft">
                    {wayRound.join(' ')}
                </Text>
            )}
            {status}
            {answer !== undefined && (riskOf(answer.verdict) > 0 || ways.suggestion !== undefined) && (
                <Box flexDirection="row" flexWrap="wrap" gap="s">
                    <WayAdvice ways={ways} onChoose={chooseWay} />
                    <DepartureOffers answer={answer} {...departure} />
                </Box>
            )}
            <UsualTripChoice trip={trip} savedRouteId={savedRouteId} onChoose={onChange} />
            <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
                {answer !== undefined && <WaysButton answer={answer} ways={ways} onChoose={chooseWay} />}
                <Box flexDirection="row" flexShrink={1} alignItems="center" gap="s">
                    <DepartureButton departAt={trip.departAt} answer={answer} {...departure} />
                    <VehicleButton
                        vehicle={trip.vehicle}
                        onChange={(vehicle) => {
                            void changeSetting('vehicle', vehicle)
                            onChange({ vehicle })
                        }}
                    />
                </Box>
            </Box>
        </Box>
    )
}
