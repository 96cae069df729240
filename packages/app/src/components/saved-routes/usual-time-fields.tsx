import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Direction } from '../../lib/saved-ways'
import { IconButton } from '../ui/icon-button'
import { Box } from '../ui/primitives'
import { TextField } from '../ui/text-field'

import { clockText, readClockTime, stepClockTime } from './clock-time'
import { WeekdayChoice } from './weekday-choice'

const STEP_MINUTES = 15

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
            <WeekdayChoice days={days} onChange={(chosen) => onChange({ time, days: chosen })} />
        </Box>
    )
}
