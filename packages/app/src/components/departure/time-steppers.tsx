import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useHandler } from '../../hooks/use-handler'
import { formatClock, formatDayOfMonth, formatWeekday } from '../../lib/format'
import { theme } from '../../theme'
import { ErrorText } from '../ui/error-text'
import { IconButton } from '../ui/icon-button'
import { Box, Text } from '../ui/primitives'
import { TextField } from '../ui/text-field'

import { atTypedClock, daysLater, quarterAfter, quarterBefore } from './wall-clock'

const STEPPER = { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' } as const
// Five figures and the field's own padding.
const CLOCK_STYLE = { width: 4 * theme.spacing.l, flex: undefined, paddingHorizontal: 0, textAlign: 'center' } as const

interface TimeSteppersProps {
    atMs: number
    onChange: (atMs: number) => void
}

/** A day and a time to step through or type, for the minutes that a tap on the outlook cannot hit. */
export const TimeSteppers = ({ atMs, onChange }: TimeSteppersProps): ReactElement => {
    const { t } = useTranslation('departure')
    // Typed text is shown only for as long as nothing else has moved the time.
    const [typed, setTyped] = useState<{ text: string; atMs: number; isLeft?: boolean }>()
    const shown = typed?.atMs === atMs ? typed : undefined
    const type = (text: string): void => {
        const typedMs = atTypedClock(atMs, text)
        setTyped({ text, atMs: typedMs ?? atMs })
        if (typedMs !== undefined) onChange(typedMs)
    }
    const leave = (): void =>
        setTyped(shown && atTypedClock(atMs, shown.text) === undefined ? { ...shown, isLeft: true } : undefined)
    const move = useHandler((step: (fromMs: number) => number) => onChange(step(atMs)))
    return (
        <Box>
            <Box flexDirection="row" flexWrap="wrap">
                <Box {...STEPPER}>
                    <IconButton
                        icon={ChevronLeft}
                        label={t('dayBefore')}
                        onPress={() => move((fromMs) => daysLater(fromMs, -1))}
                    />
                    <Box alignItems="center">
                        <Text variant="caption">{formatWeekday(atMs)}</Text>
                        <Text variant="detailStrong">{formatDayOfMonth(atMs)}</Text>
                    </Box>
                    <IconButton
                        icon={ChevronRight}
                        label={t('dayAfter')}
                        onPress={() => move((fromMs) => daysLater(fromMs, 1))}
                    />
                </Box>
                <Box {...STEPPER}>
                    <IconButton icon={Minus} label={t('earlier')} onPress={() => move(quarterBefore)} />
                    <TextField
                        hideLabel
                        label={t('clock')}
                        inputMode="decimal"
                        selectTextOnFocus
                        style={CLOCK_STYLE}
                        value={shown?.text ?? formatClock(atMs)}
                        onChangeText={type}
                        onBlur={leave}
                    />
                    <IconButton icon={Plus} label={t('later')} onPress={() => move(quarterAfter)} />
                </Box>
            </Box>
            {shown?.isLeft === true && <ErrorText>{t('clockUnread')}</ErrorText>}
        </Box>
    )
}
