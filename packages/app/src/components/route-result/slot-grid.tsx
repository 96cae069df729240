import type { ReactElement } from 'react'

import { DISABLED_OPACITY, maxTextGrowth } from '../../theme'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import type { Slot } from './departure-slots'

interface SlotGridProps {
    label: string
    slots: readonly Slot[]
    columns: number
    textOf: (slot: Slot) => { text: string; above?: string; spoken?: string }
    onChoose: (instantMs: number) => void
}

export const SlotGrid = ({ label, slots, columns, textOf, onChoose }: SlotGridProps): ReactElement => (
    <Box
        role="radiogroup"
        aria-label={label}
        flexDirection="row"
        flexWrap="wrap"
        backgroundColor="recessed"
        borderRadius="card"
    >
        {slots.map((slot) => {
            const { text, above, spoken } = textOf(slot)
            return (
                <Tappable
                    key={slot.value}
                    role="radio"
                    aria-checked={slot.chosen}
                    aria-label={spoken}
                    disabled={!slot.possible}
                    onPress={() => onChoose(slot.instantMs)}
                    width={`${Math.floor(10_000 / columns) / 100}%`}
                    alignItems="center"
                    justifyContent="center"
                    borderRadius="card"
                    backgroundColor={slot.chosen ? 'text' : 'none'}
                    opacity={slot.possible ? 1 : DISABLED_OPACITY}
                >
                    {above !== undefined && (
                        <Text
                            maxFontSizeMultiplier={maxTextGrowth.bar}
                            variant="caption"
                            color={slot.chosen ? 'ink' : 'textQuiet'}
                        >
                            {above}
                        </Text>
                    )}
                    <Text variant={slot.chosen ? 'strong' : undefined} color={slot.chosen ? 'ink' : 'text'}>
                        {text}
                    </Text>
                </Tappable>
            )
        })}
    </Box>
)
