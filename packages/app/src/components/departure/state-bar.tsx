import type { DepartureState } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { type DimensionValue, StyleSheet, View, type ViewStyle } from 'react-native'

import { sizes, theme } from '../../theme'

const { colors } = theme

// Each has a shape of its own: a line, a low block, a dashed box, a box, a full block.
const SHAPES = StyleSheet.create<Record<DepartureState, ViewStyle>>({
    open: { height: sizes.ring, backgroundColor: colors.free },
    narrowed: { height: '35%', backgroundColor: colors.works },
    banned: { height: '70%', borderWidth: sizes.hairline, borderStyle: 'dashed', borderColor: colors.textSoft },
    'close-call': { height: '100%', borderWidth: sizes.hairline, borderColor: colors.errorText },
    closed: {
        height: '100%',
        borderWidth: sizes.hairline,
        borderColor: colors.errorText,
        backgroundColor: colors.closed,
    },
})
const styles = StyleSheet.create({ bar: { position: 'absolute', bottom: 0 } })

export const percent = (share: number): DimensionValue => `${100 * share}%`

interface StateBarProps {
    state: DepartureState
    /** Shares of the parent's width. */
    from?: number
    to?: number
}

export const StateBar = ({ state, from = 0, to = 1 }: StateBarProps): ReactElement => (
    <View style={[styles.bar, SHAPES[state], { left: percent(from), width: percent(to - from) }]} />
)
