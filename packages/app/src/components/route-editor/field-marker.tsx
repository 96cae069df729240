import CircleDot from 'lucide-react-native/icons/circle-dot'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Sortable from 'react-native-sortables'

import { sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box } from '../ui/primitives'

import { fieldLabel } from './field-wording'
import { isStopAt } from './route-fields'

const SLOT = { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' } as const

/** What leads a field: the sign of the start or the destination, or a stop's drag handle. */
export const FieldMarker = ({ index, count }: { index: number; count: number }): ReactElement => {
    const { t } = useTranslation('routeEditor')
    if (!isStopAt(index, count)) {
        return (
            <Box {...SLOT}>
                <Glyph icon={index === 0 ? CircleDot : MapPin} color="routeLine" />
            </Box>
        )
    }
    return (
        <Sortable.Handle>
            <Box {...SLOT} accessible role="img" aria-label={t('drag', { field: fieldLabel(index, count) })}>
                <Glyph icon={GripVertical} />
            </Box>
        </Sortable.Handle>
    )
}
