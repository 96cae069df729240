import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'

import { useIsNarrow } from '../../hooks/use-is-narrow'
import { type Colour, maxTextGrowth, sizes } from '../../theme'

import type { ChoiceProps } from './choice'
import { Box, Text } from './primitives'
import { Tappable } from './tappable'

interface UnderlinedTabsProps<Value extends string> extends ChoiceProps<Value> {
    options: readonly { value: Value; label: string; count: string }[]
}

/** They share the width, and scroll sideways once large text makes them wider than the screen. */
export const UnderlinedTabs = <Value extends string>(props: UnderlinedTabsProps<Value>): ReactElement => {
    // Capitals are wider.
    const variant = useIsNarrow() ? 'detailStrong' : 'label'
    return (
        <Box borderBottomWidth={sizes.hairline} borderColor="hairline">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ flexGrow: 1 }}>
                <Box role="tablist" aria-label={props.label} flexDirection="row" flexGrow={1}>
                    {props.options.map(({ value, label, count }) => {
                        const chosen = value === props.value
                        const color: Colour = chosen ? 'text' : 'textQuiet'
                        return (
                            <Tappable
                                key={value}
                                role="tab"
                                aria-selected={chosen}
                                aria-label={`${label} ${count}`}
                                onPress={() => props.onChange(value)}
                                flexGrow={1}
                                alignItems="center"
                                paddingHorizontal="xs"
                                paddingVertical="s"
                                borderBottomWidth={sizes.ring}
                                borderColor={chosen ? 'text' : 'none'}
                            >
                                <Text variant="heading" color={color} maxFontSizeMultiplier={maxTextGrowth.bar}>
                                    {count}
                                </Text>
                                <Text variant={variant} color={color} maxFontSizeMultiplier={maxTextGrowth.bar}>
                                    {label}
                                </Text>
                            </Tappable>
                        )
                    })}
                </Box>
            </ScrollView>
        </Box>
    )
}
