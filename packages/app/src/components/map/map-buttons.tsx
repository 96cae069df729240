import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import Scan from 'lucide-react-native/icons/scan'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { floatingShadow } from '../../theme'
import { IconButton } from '../ui/icon-button'
import { Box } from '../ui/primitives'

interface MapButtonsProps {
    /** Left out where the map is too low for three buttons. */
    onZoom?: (levels: number) => void
    onShowAll: () => void
}

export const MapButtons = ({ onZoom, onShowAll }: MapButtonsProps): ReactElement => {
    const { t } = useTranslation('map')
    return (
        <Box backgroundColor="page" borderRadius="card" style={floatingShadow}>
            {onZoom !== undefined && (
                <>
                    <IconButton icon={Plus} label={t('zoomIn')} onPress={() => onZoom(1)} />
                    <IconButton icon={Minus} label={t('zoomOut')} onPress={() => onZoom(-1)} />
                </>
            )}
            <IconButton icon={Scan} label={t('fit')} onPress={onShowAll} />
        </Box>
    )
}
