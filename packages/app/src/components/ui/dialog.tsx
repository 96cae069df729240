import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { floatingShadow, sizes, theme } from '../../theme'

import { Button } from './button'
import { Box, Text } from './primitives'
import { TapShield, useShieldOnChange } from './tap-shield'

interface DialogProps {
    title: string
    onClose: () => void
    children: ReactNode
    /** They stay in view while the rest scrolls. "Close" by default, and null where a form brings its own. */
    actions?: ReactElement | null
}

/** Open for as long as it is rendered. `Alert.alert` does nothing on the web, so questions are asked with this. */
export const Dialog = ({ title, onClose, children, actions }: DialogProps): ReactElement => {
    const { t } = useTranslation('common')
    useShieldOnChange()
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: theme.colors.scrim }}>
                <Pressable style={StyleSheet.absoluteFill} onPress={onClose} aria-hidden tabIndex={-1} />
                <SafeAreaView
                    style={{ flex: 1, justifyContent: 'center', padding: theme.spacing.l, pointerEvents: 'box-none' }}
                >
                    <Box
                        alignSelf="center"
                        width="100%"
                        maxWidth={sizes.dialogWidth}
                        maxHeight="100%"
                        backgroundColor="page"
                        borderRadius="sheet"
                        borderWidth={sizes.hairline}
                        borderColor="hairline"
                        style={floatingShadow}
                    >
                        <ScrollView keyboardShouldPersistTaps="handled">
                            <Box padding="l" paddingBottom={actions === null ? 'l' : 'xs'} gap="m">
                                <Text variant="heading" role="heading">
                                    {title}
                                </Text>
                                {children}
                            </Box>
                        </ScrollView>
                        {actions !== null && (
                            <Box padding="l" paddingTop="s">
                                {actions ?? <Button look="outlined" label={t('close')} onPress={onClose} />}
                            </Box>
                        )}
                    </Box>
                </SafeAreaView>
            </KeyboardAvoidingView>
            <TapShield />
        </Modal>
    )
}
