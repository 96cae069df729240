import { MAX_ROUTE_POINTS, MIN_ROUTE_POINTS } from '@motorway-traffic/shared'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../ui/button'
import { IconButton } from '../ui/icon-button'
import { Box, Text } from '../ui/primitives'

import type { RouteDraft } from './route-draft'

export const RouteTools = ({ draft }: { draft: RouteDraft }): ReactElement => {
    const { t } = useTranslation('routeEditor')
    return (
        <Box flexDirection="row" alignItems="center" justifyContent="space-between" paddingVertical="xs">
            {draft.fields.length < MAX_ROUTE_POINTS ? (
                <Button look="plain" icon={Plus} label={t('addStop')} flexShrink={1} onPress={draft.addStop} />
            ) : (
                <Text variant="detail" paddingHorizontal="l" style={{ flexShrink: 1 }}>
                    {t('stopLimit', { limit: MAX_ROUTE_POINTS - MIN_ROUTE_POINTS })}
                </Text>
            )}
            <IconButton icon={ArrowUpDown} label={t('swap')} onPress={draft.reverse} />
        </Box>
    )
}
