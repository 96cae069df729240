import { type ComponentProps, type ReactElement, type ReactNode, type Ref, useState } from 'react'
import { TextInput } from 'react-native'

import { type Colour, fonts, sizes, theme } from '../../theme'

import { ErrorText } from './error-text'
import { Box, Text } from './primitives'

interface TextFieldProps extends ComponentProps<typeof TextInput> {
    ref?: Ref<TextInput>
    label: string
    /** For a search field, whose placeholder says it all. Screen readers still get the label. */
    hideLabel?: boolean
    error?: string
    hint?: string
    leading?: ReactNode
    trailing?: ReactNode
}

const inputStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: theme.spacing.m,
    color: theme.colors.text,
    fontFamily: fonts.regular,
    fontSize: theme.textVariants.defaults.fontSize,
    // The frame round it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
} as const

export const TextField = (props: TextFieldProps): ReactElement => {
    const { label, hideLabel = false, error, hint, leading, trailing, style, onFocus, onBlur, ...input } = props
    const [focused, setFocused] = useState(false)
    const restingEdge: Colour = focused ? 'text' : 'outline'
    return (
        <Box gap="xs">
            {!hideLabel && (
                <Text variant="label" aria-hidden>
                    {label}
                </Text>
            )}
            <Box
                flexDirection="row"
                alignItems="center"
                backgroundColor="recessed"
                borderRadius="input"
                borderWidth={sizes.hairline}
                borderColor={error === undefined ? restingEdge : 'errorText'}
            >
                {leading !== undefined && (
                    <Box minWidth={sizes.touch} alignItems="center">
                        {leading}
                    </Box>
                )}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={theme.colors.textQuiet}
                    keyboardAppearance="dark"
                    style={[inputStyle, leading !== undefined && { paddingLeft: 0 }, style]}
                    onFocus={(event) => {
                        setFocused(true)
                        onFocus?.(event)
                    }}
                    onBlur={(event) => {
                        setFocused(false)
                        onBlur?.(event)
                    }}
                    {...input}
                />
                {trailing}
            </Box>
            {error !== undefined && <ErrorText>{error}</ErrorText>}
            {hint !== undefined && (
                <Text variant="detail" aria-live="polite">
                    {hint}
                </Text>
            )}
        </Box>
    )
}
