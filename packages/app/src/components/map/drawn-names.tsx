import type { Xy } from '@motorway-traffic/shared'
import { Fragment, type ReactElement } from 'react'
import { Text, type TextStyle, View, type ViewStyle } from 'react-native'

import { mapNameShadow, theme } from '../../theme'

import { type Area, squareAt } from './areas'
import type { PlacedName } from './place-names'

const { colors, textVariants, borderRadii, spacing } = theme
const { defaults, caption, captionStrong, detailStrong } = textVariants
const SMALL = { fontFamily: defaults.fontFamily, fontSize: caption.fontSize, lineHeight: caption.lineHeight }

const LOOKS: Record<PlacedName['kind'], TextStyle> = {
    point: { ...detailStrong, ...mapNameShadow, color: colors.text },
    city: { ...SMALL, ...mapNameShadow, fontFamily: captionStrong.fontFamily, color: colors.textSoft },
    town: { ...SMALL, ...mapNameShadow, color: colors.textQuiet },
    sign: { ...SMALL, color: colors.textSoft, backgroundColor: colors.mapSign, borderRadius: borderRadii.badge },
}

const DOT = {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: borderRadii.round,
    backgroundColor: colors.textQuiet,
}

export const DrawnNames = ({ names, offset }: { names: readonly PlacedName[]; offset: Xy }): ReactElement[] => {
    const placed = ({ x, y, width, height }: Area): ViewStyle => ({
        position: 'absolute',
        left: offset.x + x - width / 2,
        top: offset.y + y - height / 2,
        width,
    })
    return names.map((name, index) => (
        <Fragment key={index}>
            {name.dot !== undefined && <View style={[DOT, placed(squareAt(name.dot, DOT.width))]} />}
            <Text
                aria-hidden
                numberOfLines={1}
                allowFontScaling={false}
                selectable={false}
                style={[LOOKS[name.kind], placed(name), { textAlign: name.align }]}
            >
                {name.text}
            </Text>
        </Fragment>
    ))
}
