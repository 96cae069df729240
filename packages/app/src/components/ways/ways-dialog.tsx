import type { ThroughPoint } from '@motorway-traffic/shared'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDistance, formatDuration, joinFacts } from '../../lib/format'
import { throughKey } from '../../lib/trip'
import { sizes } from '../../theme'
import { Dialog } from '../ui/dialog'
import { Disc } from '../ui/disc'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { RetryCard } from '../ui/retry-card'
import { Tappable } from '../ui/tappable'
import { verdictLook } from '../verdict/verdict-look'
import { verdictHeadline } from '../verdict/verdict-sentence'

import { avoidedBy, type ComparedWay, travelTimeOf } from './compare-ways'
import type { Ways } from './use-ways'
import { explanationOf, nameOf } from './way-words'

interface WayChoiceProps {
    way: ComparedWay
    ways: Ways
    onPress: () => void
}

const WayChoice = ({ way, ways, onPress }: WayChoiceProps): ReactElement => {
    const { t } = useTranslation('ways')
    const { answer } = way
    const isShown = way === ways.shown
    const explanation = explanationOf(way, avoidedBy(answer, ways.all[0]?.answer))
    return (
        <Tappable
            role="radio"
            aria-checked={isShown}
            onPress={onPress}
            gap="xs"
            padding="m"
            borderRadius="card"
            borderWidth={sizes.hairline}
            borderColor={isShown ? 'routeLine' : 'outline'}
            backgroundColor={isShown ? 'recessed' : 'none'}
        >
            <Box flexDirection="row" gap="s">
                <Box flex={1}>
                    <Text variant="strong">{nameOf(way)}</Text>
                    <Text variant="detailStrong">
                        {answer === undefined
                            ? t('notChecked')
                            : joinFacts(formatDuration(travelTimeOf(answer)), formatDistance(answer.route.distanceM))}
                    </Text>
                </Box>
                {isShown && <Glyph icon={Check} color="text" />}
            </Box>
            {answer !== undefined && (
                <Box flexDirection="row" alignItems="center" gap="s">
                    <Disc {...verdictLook(answer.verdict)} size="small" />
                    <Text variant="detail" color="text" style={{ flex: 1 }}>
                        {verdictHeadline(answer.verdict, Date.parse(answer.departAt))}
                    </Text>
                </Box>
            )}
            {explanation.length > 0 && <Text variant="detail">{explanation.join(' ')}</Text>}
        </Tappable>
    )
}

interface WaysDialogProps {
    ways: Ways
    onChoose: (through: ThroughPoint[]) => void
    onClose: () => void
}

export const WaysDialog = ({ ways, onChoose, onClose }: WaysDialogProps): ReactElement => {
    const { t } = useTranslation(['ways', 'common'])
    const { all, status, retry } = ways
    return (
        <Dialog title={t('compare')} onClose={onClose}>
            <Box role="radiogroup" aria-label={t('compare')} gap="s">
                {all.map((way) => (
                    <WayChoice
                        key={throughKey(way.through)}
                        way={way}
                        ways={ways}
                        onPress={() => onChoose(way.through)}
                    />
                ))}
            </Box>
            {status === 'searching' && <Text variant="detail">{t('searching')}</Text>}
            {status === 'failed' && <RetryCard message={t('failed')} onRetry={retry} />}
            {status === 'done' && all.length === 1 && <Text variant="detail">{t('none')}</Text>}
        </Dialog>
    )
}
