import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatWeekday } from '../../lib/format'
import type { Direction } from '../../lib/saved-ways'
import { Chip } from '../ui/chip'
import { IconButton } from '../ui/icon-button'
import { Box } from '../ui/primitives'
import { TextField } from '../ui/text-field'

import { clockText, readClockTime, stepClockTime } from './clock-time'

const STEP_MINUTES = 15
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

// 7 January 2024 was a Sunday.
const weekdayName = (day: number): string => formatWeekday(Date.UTC(2024, 0, 7 + day, 12))

export interface TypedUsualTime {
    days: number[]
    time: string
}

interface UsualTimeFieldsProps {
    direction: Direction
    /** Where this direction leads. */
    place: string
    value: TypedUsualTime
    error: string | undefined
    onChange: (value: TypedUsualTime) => void
}

export const UsualTimeFields = ({ direction, place, value, error, onChange }: UsualTimeFieldsProps): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const { days, time } = value
    const label = t(`leaving.${direction}`, { place })
    const step = (minutes: number): void => {
        const read = readClockTime(time)
        if (read !== undefined) onChange({ days, time: clockText(stepClockTime(read, minutes)) })
    }
    const toggle = (day: number): void =>
        onChange({ time, days: days.includes(day) ? days.filter((other) => other !== day) : [...days, day] })
    return (
        <Box role="group" aria-label={label} gap="xs">
            <TextField
                label={label}
                value={time}
                onChangeText={(typed) => onChange({ days, time: typed })}
                error={error}
                inputMode="decimal"
                selectTextOnFocus
                trailing={
                    <>
                        <IconButton icon={Minus} label={t('earlier')} onPress={() => step(-STEP_MINUTES)} />
                        <IconButton icon={Plus} label={t('later')} onPress={() => step(STEP_MINUTES)} />
                    </>
                }
            />
            <Box flexDirection="row" flexWrap="wrap" columnGap="xs">
                {MONDAY_FIRST.map((day) => (
                    <Chip key={day} label={weekdayName(day)} active={days.includes(day)} onPress={() => toggle(day)} />
                ))}
            </Box>
        </Box>
    )
}
