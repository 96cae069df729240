import Hourglass from 'lucide-react-native/icons/hourglass'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type LocatedAnswer, routeCheckCall } from '../../api/route-check'
import { type LocationProblem, precisePosition } from '../../lib/location'
import { type Trip, tripOn } from '../../lib/trip'
import { startFrom } from '../../stores/answers'
import { MapButton } from '../map/map-buttons'
import { Dialog } from '../ui/dialog'
import { Text } from '../ui/primitives'

import { restOfWay } from './rest-of-way'

interface FromHereButtonProps {
    trip: Trip
    answer: LocatedAnswer
    onRest: (rest: Trip) => void
}

export const FromHereButton = ({ trip, answer, onRest }: FromHereButtonProps): ReactElement => {
    const { t } = useTranslation(['routeResult', 'common'])
    const [busy, setBusy] = useState(false)
    const [problem, setProblem] = useState<LocationProblem | 'offRoute' | 'arrived'>()
    const check = async (): Promise<void> => {
        setBusy(true)
        const outcome = await precisePosition()
        setBusy(false)
        const rest = outcome.status === 'found' ? restOfWay(trip, answer, outcome, t('fromHere.here')) : outcome.status
        if (typeof rest === 'string') return setProblem(rest)
        startFrom(routeCheckCall(rest.way, trip.vehicle), rest.answer)
        onRest(tripOn(rest.way, trip.vehicle))
    }
    const close = (): void => setProblem(undefined)
    return (
        <>
            <MapButton icon={busy ? Hourglass : LocateFixed} label={t('fromHere.check')} onPress={() => void check()} />
            {problem !== undefined && (
                <Dialog title={t('fromHere.check')} onClose={close}>
                    <Text>{t(`fromHere.${problem}`)}</Text>
                </Dialog>
            )}
        </>
    )
}
