import { type ComponentProps, type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

import { Text } from './primitives'

export const ErrorText = (props: ComponentProps<typeof Text>): ReactElement => {
    const { children } = props
    // iOS has no live regions, so VoiceOver would not notice the error.
    useEffect(() => {
        if (Platform.OS === 'ios' && typeof children === 'string') AccessibilityInfo.announceForAccessibility(children)
    }, [children])
    return <Text variant="detail" color="errorText" role="alert" aria-live="assertive" {...props} />
}
