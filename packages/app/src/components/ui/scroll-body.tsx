import { type ReactElement, type ReactNode, useRef } from 'react'
import { type LayoutChangeEvent, Platform, ScrollView, TextInput, View } from 'react-native'

import { theme } from '../../theme'

const { l: gutter, xxl: roomForError } = theme.spacing

/** A page's scrolling content, inside the gutter. */
export const ScrollBody = ({ children }: { children: ReactNode }): ReactElement => {
    const scroller = useRef<ScrollView>(null)
    const content = useRef<View>(null)

    // Android and browsers do this by themselves when the keyboard shrinks the page.
    const showFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        if (Platform.OS !== 'ios' || content.current === null) return
        const field = TextInput.State.currentlyFocusedInput() as View | null
        field?.measureLayout(content.current, (_x, y, _width, height) =>
            scroller.current?.scrollTo({ y: Math.max(0, Math.min(y, y + height + roomForError - layout.height)) })
        )
    }

    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            tabIndex={0}
            onLayout={showFocusedField}
        >
            <View ref={content} collapsable={false} style={{ flexGrow: 1, padding: gutter, gap: gutter }}>
                {children}
            </View>
        </ScrollView>
    )
}
