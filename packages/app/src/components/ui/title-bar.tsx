import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { maxTextGrowth, sizes } from '../../theme'

import { IconButton } from './icon-button'
import { Box, Text } from './primitives'

export interface TitleBarProps {
    title: string
    /** A tab's own screen has no way back. */
    isTab?: boolean
    /** Drawn before the title, such as a motorway's sign. */
    badge?: ReactNode
    actions?: ReactNode
}

export const TitleBar = ({ title, isTab = false, badge, actions }: TitleBarProps): ReactElement => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="s"
            minHeight={sizes.floatingButton}
            paddingLeft={isTab ? 'l' : 'xs'}
            paddingRight="xs"
            borderBottomWidth={sizes.hairline}
            borderColor="hairline"
        >
            {!isTab && <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />}
            {badge}
            <Box flex={1} paddingVertical="xs">
                <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={maxTextGrowth.bar}>
                    {title}
                </Text>
            </Box>
            {actions}
        </Box>
    )
}
