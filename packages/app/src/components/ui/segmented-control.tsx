import type { ReactElement } from 'react'

import { maxTextGrowth, sizes } from '../../theme'

import type { ChoiceProps } from './choice'
import { Box, Text } from './primitives'
import { Tappable } from './tappable'

export const SegmentedControl = <Value extends string>(props: ChoiceProps<Value>): ReactElement => (
    <Box
        role="radiogroup"
        aria-label={props.label}
        flexDirection="row"
        flexWrap="wrap"
        backgroundColor="recessed"
        borderRadius="card"
    >
        {props.options.map(({ value, label, spoken }) => {
            const chosen = value === props.value
            return (
                <Tappable
                    key={value}
                    role="radio"
                    aria-label={spoken}
                    aria-checked={chosen}
                    onPress={() => props.onChange(value)}
                    flexGrow={1}
                    justifyContent="center"
                    paddingHorizontal="s"
                    borderRadius="card"
                    borderWidth={sizes.hairline}
                    borderColor={chosen ? 'outline' : 'none'}
                    backgroundColor={chosen ? 'hairline' : 'none'}
                >
                    <Text
                        variant="detailStrong"
                        color={chosen ? 'text' : 'textQuiet'}
                        textAlign="center"
                        maxFontSizeMultiplier={maxTextGrowth.bar}
                    >
                        {label}
                    </Text>
                </Tappable>
            )
        })}
    </Box>
)
