import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RoadSign } from '../roads/road-sign'
import { DataStatus } from '../status/data-status'
import { failureMessage } from '../status/failure-message'
import { Button } from '../ui/button'
import { InsetCard } from '../ui/inset-card'
import { Box, Text } from '../ui/primitives'
import { VerdictLine } from '../verdict/verdict-line'

import { DepartureButton } from './departure-button'
import { SectionChips } from './section-chips'
import { TripFigures } from './trip-figures'
import type { Trip } from './use-trip'
import { WayRound } from './way-round'

interface TripSummaryProps {
    trip: Trip
    nowMs: number
    onEdit: () => void
    saveButton: ReactNode
}

export const TripSummary = ({ trip, nowMs, onEdit, saveButton }: TripSummaryProps): ReactElement => {
    const { t } = useTranslation('routeResult')
    const { check, departAt, setDepartAt } = trip
    const { data: answer, failure } = check
    const departure = <DepartureButton departAt={departAt} answer={answer} nowMs={nowMs} onChange={setDepartAt} />

    // Trying again cannot move a point, so its failure leads to the editor.
    const status =
        failure?.pointIndex === undefined ? (
            <DataStatus resource={check} />
        ) : (
            <InsetCard gap="m">
                <Text color="errorText" role="alert">
                    {failureMessage(failure, check.points)}
                </Text>
                <Button look="outlined" icon={Pencil} label={t('edit')} onPress={onEdit} />
            </InsetCard>
        )

    return (
        <Box paddingHorizontal="l" paddingBottom="s" gap="s">
            {answer !== undefined && <VerdictLine verdict={answer.verdict} referenceMs={Date.parse(answer.departAt)} />}
            {status}
            <WayRound trip={trip} />
            <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="s">
                {answer !== undefined && <TripFigures answer={answer} />}
                {departure}
            </Box>
            {answer !== undefined && (
                <>
                    <Box flexDirection="row" alignItems="center" gap="s">
                        <Box flex={1} flexDirection="row" flexWrap="wrap" gap="xs">
                            {answer.route.roads.map((roadId, index) => (
                                <RoadSign key={index} roadId={roadId} />
                            ))}
                        </Box>
                        {saveButton}
                    </Box>
                    <SectionChips answer={answer} />
                </>
            )}
        </Box>
    )
}
