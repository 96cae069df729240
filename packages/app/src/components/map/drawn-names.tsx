import type { Xy } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { Text, type TextStyle } from 'react-native'

import { mapNameShadow, theme } from '../../theme'

import type { PlacedName } from './place-names'

const { colors, textVariants, borderRadii } = theme
const { defaults, caption, captionStrong, detailStrong } = textVariants
const SMALL = { fontFamily: defaults.fontFamily, fontSize: caption.fontSize, lineHeight: caption.lineHeight }

const LOOKS: Record<PlacedName['kind'], TextStyle> = {
    point: { ...detailStrong, ...mapNameShadow, color: colors.text },
    city: { ...SMALL, ...mapNameShadow, fontFamily: captionStrong.fontFamily, color: colors.textSoft },
    town: { ...SMALL, ...mapNameShadow, color: colors.textQuiet },
    sign: { ...SMALL, color: colors.textSoft, backgroundColor: colors.mapSign, borderRadius: borderRadii.badge },
}

export const DrawnNames = ({ names, offset }: { names: readonly PlacedName[]; offset: Xy }): ReactElement[] =>
    names.map(({ kind, text, x, y, width, height, align }, index) => (
        <Text
            key={index}
            aria-hidden
            numberOfLines={1}
            allowFontScaling={false}
            selectable={false}
            style={[
                LOOKS[kind],
                {
                    position: 'absolute',
                    left: offset.x + x - width / 2,
                    top: offset.y + y - height / 2,
                    width,
                    textAlign: align,
                },
            ]}
        >
            {text}
        </Text>
    ))
