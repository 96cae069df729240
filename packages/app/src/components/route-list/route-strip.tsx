import type { RouteResult } from '@motorway-traffic/shared'
import { t } from 'i18next'
import { type ReactElement, useDeferredValue } from 'react'
import { type GestureResponderEvent, useWindowDimensions, View, type ViewStyle } from 'react-native'

import { type Colour, FAINT_OPACITY, sizes, theme } from '../../theme'
import { RoadSign } from '../roads/road-sign'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { describeFinding } from './finding-text'
import type { Finding } from './findings'
import { markAt, type MarkLook, marksBetween, stripMarks } from './strip-marks'

const { axis, line, low, mid, high, leastWidth, reach } = sizes.strip
const NONE: readonly Finding[] = []
const GUTTER = theme.spacing.l

const bar = (height: number, colour: Colour, opacity = 1): ViewStyle => ({
    position: 'absolute',
    top: axis - height / 2,
    height,
    opacity,
    borderRadius: line / 2,
    backgroundColor: theme.colors[colour],
})

// Height says what colour says.
const BARS: Record<MarkLook, ViewStyle> = {
    moving: bar(mid, 'works', FAINT_OPACITY),
    slow: bar(low, 'works'),
    narrow: bar(mid, 'works'),
    jam: bar(high, 'warning'),
    closed: bar(mid, 'closed'),
}

interface RouteStripProps {
    findings: readonly Finding[]
    route: Pick<RouteResult, 'distanceM' | 'roads'>
    onChoose: (key: string) => void
}

/** The route from start to destination, over its motorways. It is cut into targets of a thumb's size, each named after its worst. */
export const RouteStrip = ({ findings, route: { distanceM, roads }, onChoose }: RouteStripProps): ReactElement => {
    const width = useWindowDimensions().width - 2 * GUTTER
    // The rows are painted first. Marks take no room, so nothing moves when they follow.
    const marked = useDeferredValue(findings, NONE)
    const marks = stripMarks(marked, distanceM, width, leastWidth)
    const targetCount = Math.max(1, Math.floor(width / sizes.touch))
    const targetWidth = width / targetCount

    const target = (index: number): ReactElement | null => {
        const [left, right] = [index * targetWidth, (index + 1) * targetWidth]
        const inside = marksBetween(marks, left, right)
        const worst = inside.at(-1)
        if (worst === undefined) return null
        const more = new Set(inside.map(({ finding }) => finding)).size - 1
        const choose = ({ nativeEvent }: GestureResponderEvent): void => {
            // A keyboard or a screen reader touches no spot.
            const x = nativeEvent.pageX - GUTTER
            onChoose(((x >= left && x <= right ? markAt(marks, x, reach) : undefined) ?? worst).finding.key)
        }
        const label = describeFinding(worst.finding) + (more > 0 ? `, ${t('routeList:andMore', { count: more })}` : '')
        return (
            <Tappable
                key={index}
                aria-label={label}
                onPress={choose}
                position="absolute"
                top={0}
                left={left}
                width={targetWidth}
                borderRadius="input"
                pressedColor="halo"
            />
        )
    }

    return (
        <Box
            role="group"
            aria-label={t('routeList:strip')}
            minHeight={sizes.touch}
            marginHorizontal="l"

            testID="route-strip"
        >
            <View style={[bar(line, 'routeLine'), { width }]} />
            {marks.map(({ look, left, right }, index) => (
                <View key={index} style={[BARS[look], { left, width: right - left }]} />
            ))}
            {marks
                .filter(({ look }) => look === 'closed')
                .map(({ left, right }, index) => (
                    <Box
                        key={index}
                        position="absolute"
                        top={axis - sizes.disc.small / 2}
                        left={(left + right - sizes.disc.small) / 2}
                    >
                        <Disc {...SECTION_LOOKS.closures} size="small" />
                    </Box>
                ))}
            <Box flexDirection="row" flexWrap="wrap" gap="xs" paddingBottom="s" style={{ paddingTop: 2 * axis }}>
                {roads.map((roadId, index) => (
                    <RoadSign key={index} roadId={roadId} small />
                ))}
            </Box>
            {Array.from({ length: targetCount }, (_, index) => target(index))}
        </Box>
    )
}
