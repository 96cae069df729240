import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { sizes } from '../../theme'

import { Box } from './primitives'
import { TitleBar, type TitleBarProps } from './title-bar'

interface PageProps extends TitleBarProps {
    /** Pinned to the bottom, above the keyboard: the screen's main button. */
    footer?: ReactNode
    children?: ReactNode
}

export const Page = ({ footer, children, ...titleBar }: PageProps): ReactElement => (
    <SafeAreaView style={{ flex: 1 }} edges={titleBar.isTab === true ? ['top', 'left', 'right'] : undefined}>
        <KeyboardAvoidingView style={{ flex: 1 }} behavior="padding">
            <TitleBar {...titleBar} />
            <Box flex={1}>{children}</Box>
            {footer !== undefined && (
                <Box
                    paddingHorizontal="l"
                    paddingVertical="m"
                    gap="s"
                    borderTopWidth={sizes.hairline}
                    borderColor="hairline"
                >
                    {footer}
                </Box>
            )}
        </KeyboardAvoidingView>
    </SafeAreaView>
)
