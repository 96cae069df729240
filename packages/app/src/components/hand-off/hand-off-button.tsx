import type { Detour, LatLon, RoutePoint } from '@motorway-traffic/shared'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { maxTextGrowth, sizes } from '../../theme'
import { Button } from '../ui/button'
import { IconButton } from '../ui/icon-button'
import { Box } from '../ui/primitives'

import { HandOffDialog } from './hand-off-dialog'
import { useHandOff } from './use-hand-off'

type HandOffButtonProps = { to: LatLon } | { points: RoutePoint[]; detour?: Detour | null }

const toPoint = ({ lat, lon }: LatLon): RoutePoint => ({ lat, lon, label: '', placeId: null, order: 0 })

export const HandOffButton = (props: HandOffButtonProps): ReactElement => {
    const { t } = useTranslation('handOff')
    const points = 'to' in props ? [toPoint(props.to)] : props.points
    const via = 'detour' in props && props.detour?.status === 'found' ? props.detour.via : []
    const { session, busy, start, choose, switchApp, openLeg, close } = useHandOff(points, via)
    return (
        <Box flexDirection="row" gap="s">
            <Button
                flex={1}
                label={t('open')}
                paddingHorizontal="s"
                maxFontSizeMultiplier={maxTextGrowth.bar}
                busy={busy}
                onPress={start}
            />
            <IconButton
                icon={ChevronUp}
                label={t('another')}
                onPress={choose}
                borderRadius="card"
                borderWidth={sizes.hairline}
                borderColor="outline"
            />
            {session !== undefined && (
                <HandOffDialog session={session} onSwitchApp={switchApp} onOpen={openLeg} onClose={close} />
            )}
        </Box>
    )
}
