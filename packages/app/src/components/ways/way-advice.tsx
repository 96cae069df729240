import type { ThroughPoint } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { sizes } from '../../theme'
import { Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import type { Ways } from './use-ways'
import { detailOf, suggestionOf } from './way-words'

interface WayAdviceProps {
    ways: Ways
    onChoose: (through: ThroughPoint[]) => void
}

/** For a row of offers: a better way, or how the search for a way round stands. */
export const WayAdvice = ({
    ways: { shown, suggestion, status, retry },
    onChoose,
}: WayAdviceProps): ReactElement | null => {
    const { t } = useTranslation('ways')
    const { fontScale } = useWindowDimensions()
    if (suggestion === undefined && shown.answer?.verdict.level !== 'closed') return null

    const progress = { searching: t('searchingRound'), failed: t('searchAgain'), done: t('noneRound') }[status]
    const isIdle = suggestion === undefined && status !== 'failed'
    return (
        <Tappable
            disabled={isIdle}
            onPress={suggestion === undefined ? retry : () => onChoose(suggestion.way.through)}
            flexGrow={1.3}
            flexBasis={0}
            minWidth={2 * sizes.touch * fontScale}
            justifyContent="center"
            paddingHorizontal="xs"
            borderRadius="input"
            backgroundColor="recessed"
        >
            <Text variant="detailStrong" color={isIdle ? 'textSoft' : 'routeLine'} textAlign="center">
                {suggestion === undefined ? progress : suggestionOf(suggestion)}
            </Text>
            {suggestion !== undefined && (
                <Text variant="caption" color="textSoft" textAlign="center">
                    {detailOf(suggestion)}
                </Text>
            )}
        </Tappable>
    )
}
