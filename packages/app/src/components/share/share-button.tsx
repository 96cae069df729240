import { type RouteCheckAnswer, type RoutePoint, SECOND_MS } from '@motorway-traffic/shared'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Share from 'lucide-react-native/icons/share-2'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { maxTextGrowth } from '../../theme'
import { Dialog } from '../ui/dialog'
import { Glyph } from '../ui/glyph'
import { Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { handOverText } from './hand-over-text'
import { shareText } from './share-text'

const CONFIRMATION_MS = 3 * SECOND_MS

interface ShareButtonProps {
    points: readonly RoutePoint[]
    /** As judged for the departure on show. */
    answer: RouteCheckAnswer
}

export const ShareButton = ({ points, answer }: ShareButtonProps): ReactElement => {
    const { t } = useTranslation(['share', 'common'])
    const [outcome, setOutcome] = useState<'shared' | 'copied' | 'failed'>()
    const copied = outcome === 'copied'
    const close = (): void => setOutcome(undefined)
    useEffect(() => {
        const timer = copied ? setTimeout(() => setOutcome(undefined), CONFIRMATION_MS) : undefined
        return () => clearTimeout(timer)
    }, [copied])

    const share = (): void => void handOverText(shareText(points, answer)).then(setOutcome, () => setOutcome('failed'))
    return (
        <>
            <Tappable
                aria-label={t(copied ? 'copied' : 'share')}
                aria-live="polite"
                onPress={share}
                alignItems="center"
                justifyContent="center"
            >
                <Glyph icon={copied ? ClipboardCheck : Share} color={copied ? 'free' : 'text'} />
                {copied && (
                    <Text variant="caption" color="text" maxFontSizeMultiplier={maxTextGrowth.underGlyph}>
                        {t('copied')}
                    </Text>
                )}
            </Tappable>
            {outcome === 'failed' && (
                <Dialog title={t('failed')} onClose={close}>
                    <Text variant="detail" selectable>
                        {shareText(points, answer)}
                    </Text>
                </Dialog>
            )}
        </>
    )
}
