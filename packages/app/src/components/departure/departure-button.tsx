import type { RouteCheckAnswer } from '@motorway-traffic/shared'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsNarrow } from '../../hooks/use-is-narrow'
import { sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { DepartureDialog } from './departure-dialog'
import { arrivalOf, type DepartureProps, leavingText } from './trip-times'

interface DepartureButtonProps extends DepartureProps {
    departAt: string | null
    answer: RouteCheckAnswer | undefined
}

export const DepartureButton = (props: DepartureButtonProps): ReactElement => {
    const { departAt, answer, nowMs } = props
    const { t } = useTranslation('departure')
    const [open, setOpen] = useState(false)
    const hasRoom = !useIsNarrow()
    const leaving = leavingText(departAt, nowMs)
    const arriving = answer === undefined ? '' : t('arrive', { time: arrivalOf(answer) })
    return (
        <>
            <Tappable
                aria-label={[t('change'), leaving, arriving].join('. ')}
                onPress={() => setOpen(true)}
                flexDirection="row"
                flexShrink={1}
                alignItems="center"
                gap="s"
                paddingHorizontal="s"
                borderRadius="input"
                borderWidth={sizes.hairline}
                borderColor="outline"
            >
                {hasRoom && <Glyph icon={CalendarClock} size="small" />}
                <Box flexShrink={1}>
                    <Text variant="detailStrong">{leaving}</Text>
                    {arriving !== '' && (
                        <Text variant="caption" color="textSoft">
                            {arriving}
                        </Text>
                    )}
                </Box>
            </Tappable>
            {open && <DepartureDialog {...props} onClose={() => setOpen(false)} />}
        </>
    )
}
