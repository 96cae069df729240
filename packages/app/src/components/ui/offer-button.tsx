import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'

import { sizes } from '../../theme'

import { Text } from './primitives'
import { Tappable } from './tappable'

// Three fit across the smallest phone.
const MIN_WIDTH = 1.85 * sizes.touch

interface OfferButtonProps {
    label: string
    detail?: string
    /** Without it, it only tells. */
    onPress?: () => void
}

/** One of up to three that share a wrapping row. */
export const OfferButton = ({ label, detail, onPress }: OfferButtonProps): ReactElement => {
    const { fontScale } = useWindowDimensions()
    return (
        <Tappable
            disabled={onPress === undefined}
            onPress={onPress}
            flexGrow={1}
            flexBasis={MIN_WIDTH * fontScale}
            justifyContent="center"
            paddingHorizontal="xs"
            borderRadius="input"
            backgroundColor="recessed"
        >
            <Text variant="detailStrong" color={onPress === undefined ? 'textSoft' : 'routeLine'} textAlign="center">
                {label}
            </Text>
            {detail !== undefined && (
                <Text variant="caption" color="textSoft" textAlign="center">
                    {detail}
                </Text>
            )}
        </Tappable>
    )
}
