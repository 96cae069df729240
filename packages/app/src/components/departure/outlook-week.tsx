import { t } from 'i18next'
import { memo, type ReactElement, useRef } from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'

import { formatWeekday } from '../../lib/format'
import { maxTextGrowth, sizes, theme } from '../../theme'
import { Box, Text } from '../ui/primitives'

import { hourAt, type OutlookDay, shareOfDay, spokenDay } from './outlook-days'
import { percent, StateBar } from './state-bar'

const { row, bar, label, mark } = sizes.outlook

interface DayRowProps {
    day: OutlookDay
    isToday: boolean
    /** The departure, if it is on this day. */
    chosenMs: number | undefined
}

const DayBar = ({ day, isToday, chosenMs }: DayRowProps): ReactElement => {
    return (
        <Box accessible role="img" aria-label={spokenDay(day)} flexDirection="row" alignItems="center" height={row}>
            <Text
                width={label}
                variant={chosenMs === undefined ? 'caption' : 'captionStrong'}
                color={chosenMs === undefined ? 'textSoft' : 'text'}
                maxFontSizeMultiplier={maxTextGrowth.underGlyph}
            >
                {isToday ? t('departure:today') : `${formatWeekday(day.startMs)} ${day.dayOfMonth}`}
            </Text>
            <Box flex={1} height={bar} backgroundColor="recessed">
                {day.parts.map(({ state, startMs, endMs }) => (
                    <StateBar key={startMs} state={state} from={shareOfDay(day, startMs)} to={shareOfDay(day, endMs)} />
                ))}
                {chosenMs !== undefined && <View style={[styles.mark, { left: percent(shareOfDay(day, chosenMs)) }]} />}
            </Box>
        </Box>
    )
}

const DayRow = memo(DayBar)

interface OutlookWeekProps {
    days: readonly OutlookDay[]
    label: string
    nowMs: number
    departMs: number
    onPick: (departMs: number) => void
}

/** A bar for each day. The bars are one surface to tap; screen readers get each day in words. */
export const OutlookWeek = ({ days, label: name, nowMs, departMs, onPick }: OutlookWeekProps): ReactElement => {
    const width = useRef(1)
    const pick = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
        const day = days[Math.floor(locationY / row)]
        if (day !== undefined) onPick(hourAt(day, locationX / width.current))
    }
    return (
        <Box role="group" aria-label={name}>
            {days.map((day) => (
                <DayRow
                    key={day.startMs}
                    day={day}
                    isToday={day.startMs <= nowMs}
                    chosenMs={departMs >= day.startMs && departMs < day.endMs ? departMs : undefined}
                />
            ))}
            <View
                aria-hidden
                style={styles.surface}
                onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
                onStartShouldSetResponder={() => true}
                onResponderRelease={pick}
            />
        </Box>
    )
}

const styles = StyleSheet.create({
    surface: { position: 'absolute', top: 0, right: 0, bottom: 0, left: label },
    mark: {
        position: 'absolute',
        top: (bar - row) / 2,
        height: row,
        width: mark,
        marginLeft: -mark / 2,
        borderRadius: mark,
        backgroundColor: theme.colors.white,
    },
})
