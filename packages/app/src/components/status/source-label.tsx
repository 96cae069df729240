import type { DataSource } from '@motorway-traffic/shared'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import History from 'lucide-react-native/icons/history'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useBackendClock } from '../../lib/backend-clock'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'

/** Nothing for live data. Without a `source` it labels what the backend served when the screen opened. */
export const SourceLabel = ({ source }: { source?: DataSource }): ReactElement | null => {
    const { t } = useTranslation('status')
    const [served] = useState(() => useBackendClock.getState().source)
    const shown = source ?? served
    if (shown === null || shown === 'live') return null
    return (
        <Box flexDirection="row" alignItems="center" gap="s">
            <Glyph icon={shown === 'sample' ? FlaskConical : History} color="works" size="small" />
            <Text variant="detail" color="works" style={{ flexShrink: 1 }}>
                {t(`source.${shown}`)}
            </Text>
        </Box>
    )
}
