import type { ReactElement } from 'react'

import { sizes } from '../../theme'

import type { ChoiceProps } from './choice'
import { Box, Text } from './primitives'
import { Tappable } from './tappable'

interface UnderlinedTabsProps<Value extends string> extends ChoiceProps<Value> {
    options: readonly { value: Value; label: string; count: string }[]
}

export const UnderlinedTabs = <Value extends string>(props: UnderlinedTabsProps<Value>): ReactElement => (
    <Box
        role="tablist"
        aria-label={props.label}
        flexDirection="row"
        flexWrap="wrap"
        borderBottomWidth={sizes.hairline}
        borderColor="hairline"
    >
        {props.options.map(({ value, label, count }) => {
            const chosen = value === props.value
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
                    <Text variant="heading" color={chosen ? 'text' : 'textQuiet'}>
                        {count}
                    </Text>
                    <Text variant="label" color={chosen ? 'text' : 'textQuiet'}>
                        {label}
                    </Text>
                </Tappable>
            )
        })}
    </Box>
)
