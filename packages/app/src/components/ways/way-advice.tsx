import type { ThroughPoint } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { OfferButton } from '../ui/offer-button'

import type { Ways } from './use-ways'
import { detailOf, suggestionOf } from './way-words'

interface WayAdviceProps {
    ways: Ways
    onChoose: (through: ThroughPoint[]) => void
}

/** For a row of offers: a better way, or how the search for a way round stands. */
export const WayAdvice = ({
    ways: { shown, suggestion, status, retry },
    onChoose,
}: WayAdviceProps): ReactElement | null => {
    const { t } = useTranslation('ways')
    if (suggestion !== undefined) {
        return (
            <OfferButton
                label={suggestionOf(suggestion)}
                detail={detailOf(suggestion)}
                onPress={() => onChoose(suggestion.way.through)}
            />
        )
    }
    if (shown.answer?.verdict.level !== 'closed') return null
    if (status === 'failed') return <OfferButton label={t('searchAgain')} onPress={retry} />
    return <OfferButton label={t(status === 'done' ? 'noneRound' : 'searchingRound')} />
}
