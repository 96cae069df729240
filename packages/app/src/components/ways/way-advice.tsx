import type { ThroughPoint } from '@motorway-traffic/shared'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Split from 'lucide-react-native/icons/split'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../ui/button'
import { Text } from '../ui/primitives'

import type { Ways } from './use-ways'
import { explanationOf, suggestionOf } from './way-words'

interface WayAdviceProps {
    ways: Ways
    onChoose: (through: ThroughPoint[]) => void
}

/** A better way, or the search for a way round, or how the one on show goes. Mostly nothing. */
export const WayAdvice = ({ ways, onChoose }: WayAdviceProps): ReactElement | null => {
    const { t } = useTranslation('ways')
    const { shown, suggestion, avoided, status, retry } = ways
    const look = { look: 'plain', backgroundColor: 'recessed', paddingHorizontal: 's' } as const
    if (suggestion !== undefined) {
        return (
            <Button
                {...look}
                icon={Split}
                label={suggestionOf(suggestion)}
                onPress={() => onChoose(suggestion.way.through)}
            />
        )
    }
    if (shown.answer?.verdict.level === 'closed') {
        if (status === 'done') return <Text variant="detail">{t('noneRound')}</Text>
        const busy = status === 'searching'
        return (
            <Button
                {...look}
                icon={RefreshCw}
                busy={busy}
                label={t(busy ? 'searchingRound' : 'failed')}
                onPress={retry}
            />
        )
    }
    const explanation = avoided.length > 0 ? explanationOf(shown, avoided) : []
    return explanation.length > 0 ? <Text variant="detail">{explanation.join(' ')}</Text> : null
}
