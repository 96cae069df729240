import type { ReactElement } from 'react'

import { formatWeekday } from '../../lib/format'
import { maxTextGrowth, sizes } from '../../theme'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

// 7 January 2024 was a Sunday.
const weekdayName = (day: number): string => formatWeekday(Date.UTC(2024, 0, 7 + day, 12))

interface WeekdayChoiceProps {
    days: readonly number[]
    onChange: (days: number[]) => void
}

/** Five to a line, since seven thumbs do not fit a phone. Unlike chips, they keep their place when toggled. */
export const WeekdayChoice = ({ days, onChange }: WeekdayChoiceProps): ReactElement => (
    <Box flexDirection="row" flexWrap="wrap">
        {MONDAY_FIRST.map((day) => {
            const chosen = days.includes(day)
            return (
                <Tappable
                    key={day}
                    role="checkbox"
                    aria-checked={chosen}
                    onPress={() => onChange(chosen ? days.filter((other) => other !== day) : [...days, day])}
                    width="20%"
                    padding="xs"
                >
                    <Box
                        flexGrow={1}
                        alignItems="center"
                        justifyContent="center"
                        borderRadius="input"
                        borderWidth={sizes.hairline}
                        borderColor="outline"
                        backgroundColor={chosen ? 'textSoft' : 'none'}
                    >
                        <Text
                            variant={chosen ? 'detailStrong' : 'detail'}
                            color={chosen ? 'ink' : 'textSoft'}
                            maxFontSizeMultiplier={maxTextGrowth.bar}
                        >
                            {weekdayName(day)}
                        </Text>
                    </Box>
                </Tappable>
            )
        })}
    </Box>
)
