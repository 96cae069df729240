import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { RouteCheck } from '../../hooks/use-route-check'
import type { Trip, Way } from '../../lib/trip'
import { sizes, theme } from '../../theme'
import type { Closure } from '../hand-off/closed-question'
import { HandOffButton } from '../hand-off/hand-off-button'
import { SaveRouteButton } from '../saved-routes/save-route-button'
import { Box } from '../ui/primitives'
import { verdictHeadline } from '../verdict/verdict-sentence'
import type { Suggestion } from '../ways/compare-ways'
import { viaOf } from '../ways/way-words'

import type { ChangeTrip } from './use-change-trip'

interface ResultFooterProps {
    trip: Trip
    savedRouteId: string | undefined
    check: RouteCheck
    suggestion: Suggestion | undefined
    onChange: ChangeTrip
    onSaved: (savedRouteId: string) => void
}

export const ResultFooter = ({
    trip,
    savedRouteId,
    check,
    suggestion,
    onChange,
    onSaved,
}: ResultFooterProps): ReactElement => {
    const insets = useSafeAreaInsets()
    const { data: answer } = check
    const offerOf = ({ way }: Suggestion): Closure['wayRound'] => ({
        name: viaOf(way),
        take: (): Way => {
            onChange({ through: way.through })
            return { ...trip, through: way.through }
        },
    })
    const closure =
        answer?.verdict.level === 'closed'
            ? {
                  sentence: verdictHeadline(answer.verdict, Date.parse(answer.departAt)),
                  wayRound: suggestion && offerOf(suggestion),
              }
            : undefined
    return (
        <Box
            flexDirection="row"
            gap="s"
            paddingHorizontal="l"
            paddingTop="s"
            borderTopWidth={sizes.hairline}
            borderColor="hairline"
            style={{ paddingBottom: insets.bottom + theme.spacing.s }}
        >
            <SaveRouteButton
                way={trip}
                savedRouteId={savedRouteId}
                isChecked={answer !== undefined && check.failure === undefined}
                onSaved={onSaved}
            />
            <Box flex={1}>
                <HandOffButton way={trip} closure={closure} />
            </Box>
        </Box>
    )
}
