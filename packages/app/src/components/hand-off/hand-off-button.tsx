import type { LatLon } from '@motorway-traffic/shared'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Way } from '../../lib/trip'
import { maxTextGrowth, sizes } from '../../theme'
import { Button } from '../ui/button'
import { IconButton } from '../ui/icon-button'
import { Box } from '../ui/primitives'

import { ClosedQuestion, type Closure } from './closed-question'
import { HandOffDialog } from './hand-off-dialog'
import { useHandOff } from './use-hand-off'

type HandOffButtonProps = ({ to: LatLon } | { way: Way }) & {
    /** Set while the way is closed, which the user is then asked about. */
    closure?: Closure
}

const wayTo = ({ lat, lon }: LatLon): Way => ({
    points: [{ lat, lon, label: '', placeId: null, order: 0 }],
    through: [],
})

export const HandOffButton = ({ closure, ...target }: HandOffButtonProps): ReactElement => {
    const { t } = useTranslation('handOff')
    const way = 'to' in target ? wayTo(target.to) : target.way
    const handOff = useHandOff()
    const { session, busy, switchApp, openLeg, close } = handOff
    const [waiting, setWaiting] = useState<'start' | 'choose'>()
    const begin = (step: 'start' | 'choose'): void => (closure === undefined ? handOff[step](way) : setWaiting(step))
    return (
        <Box flexDirection="row" gap="s">
            <Button
                flex={1}
                label={t('open')}
                paddingHorizontal="s"
                maxFontSizeMultiplier={maxTextGrowth.bar}
                busy={busy}
                onPress={() => begin('start')}
            />
            <IconButton
                icon={ChevronUp}
                label={t('another')}
                onPress={() => begin('choose')}
                borderRadius="card"
                borderWidth={sizes.hairline}
                borderColor="outline"
            />
            {waiting !== undefined && (
                <ClosedQuestion
                    closure={closure}
                    onHandOver={(chosen = way) => {
                        setWaiting(undefined)
                        handOff[waiting](chosen)
                    }}
                    onClose={() => setWaiting(undefined)}
                />
            )}
            {session !== undefined && (
                <HandOffDialog session={session} onSwitchApp={switchApp} onOpen={openLeg} onClose={close} />
            )}
        </Box>
    )
}
