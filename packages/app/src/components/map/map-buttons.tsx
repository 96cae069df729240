import type { LucideIcon } from 'lucide-react-native'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import Scan from 'lucide-react-native/icons/scan'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { floatingShadow, sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

interface MapButtonProps {
    icon: LucideIcon
    label: string
    onPress: () => void
}

/** It takes a whole thumb, but hides less of the map than that. */
export const MapButton = ({ icon, label, onPress }: MapButtonProps): ReactElement => (
    <Tappable aria-label={label} alignItems="center" justifyContent="center" onPress={onPress}>
        <Box
            width={sizes.map.button}
            height={sizes.map.button}
            alignItems="center"
            justifyContent="center"
            borderRadius="card"
            backgroundColor="page"
            style={floatingShadow}
        >
            <Glyph icon={icon} color="text" />
        </Box>
    </Tappable>
)

interface MapButtonsProps {
    onZoom: ((levels: number) => void) | undefined
    onShowAll: (() => void) | undefined
}

export const MapButtons = ({ onZoom, onShowAll }: MapButtonsProps): ReactElement => {
    const { t } = useTranslation('map')
    return (
        <>
            {onShowAll !== undefined && <MapButton icon={Scan} label={t('fit')} onPress={onShowAll} />}
            {onZoom !== undefined && (
                <>
                    <MapButton icon={Plus} label={t('zoomIn')} onPress={() => onZoom(1)} />
                    <MapButton icon={Minus} label={t('zoomOut')} onPress={() => onZoom(-1)} />
                </>
            )}
        </>
    )
}
