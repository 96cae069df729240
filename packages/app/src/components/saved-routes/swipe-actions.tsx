import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { maxTextGrowth, sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { ACTION_ICONS, type RouteAction } from './route-actions'

const SWIPE_ACTIONS = ['edit', 'rename', 'delete'] as const

interface SwipeActionsProps {
    revealed: boolean
    onAction: (action: RouteAction) => void
}

export const SwipeActions = ({ revealed, onAction }: SwipeActionsProps): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    return (
        <Box flexDirection="row" aria-hidden={!revealed}>
            {SWIPE_ACTIONS.map((name) => (
                <Tappable
                    key={name}
                    tabIndex={revealed ? 0 : -1}
                    onPress={() => onAction(name)}
                    minWidth={sizes.swipeAction}
                    paddingHorizontal="s"
                    alignItems="center"
                    justifyContent="center"
                    gap="xs"
                    backgroundColor={name === 'delete' ? 'action' : 'recessed'}
                >
                    <Glyph icon={ACTION_ICONS[name]} color="white" />
                    <Text variant="caption" color="white" maxFontSizeMultiplier={maxTextGrowth.underGlyph}>
                        {t(name)}
                    </Text>
                </Tappable>
            ))}
        </Box>
    )
}
