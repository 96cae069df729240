import type { Place } from '@motorway-traffic/shared'
import type { LucideIcon } from 'lucide-react-native'
import Building from 'lucide-react-native/icons/building'
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left'
import Crosshair from 'lucide-react-native/icons/crosshair'
import House from 'lucide-react-native/icons/house'
import Mailbox from 'lucide-react-native/icons/mailbox'
import MapIcon from 'lucide-react-native/icons/map'
import Milestone from 'lucide-react-native/icons/milestone'
import Plane from 'lucide-react-native/icons/plane'
import TrainFront from 'lucide-react-native/icons/train-front'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { failureMessage } from '../status/failure-message'
import { Glyph } from '../ui/glyph'
import { ListRow } from '../ui/list-row'
import { Box, Text } from '../ui/primitives'
import { RetryCard } from '../ui/retry-card'

import { matchTypedName } from './best-match'
import { usePlaceSuggestions } from './use-place-suggestions'

const ICONS: Record<Place['kind'], LucideIcon> = {
    town: Building,
    district: MapIcon,
    street: Milestone,
    address: House,
    postcode: Mailbox,
    station: TrainFront,
    airport: Plane,
    coordinates: Crosshair,
}

interface PlaceMatchesProps {
    query: string
    /** Whether the field says already that the place is abroad. */
    isAbroadSaid: boolean
    onChoose: (place: Place) => void
}

export const PlaceMatches = ({ query, isAbroadSaid, onChoose }: PlaceMatchesProps): ReactElement => {
    const { t } = useTranslation('routeEditor')
    const { found, failure, searching, retry } = usePlaceSuggestions(query)
    const { items: places, abroad } = found
    if (failure !== undefined) {
        return (
            <Box paddingTop="s">
                <RetryCard message={failureMessage(failure)} onRetry={retry} busy={searching} />
            </Box>
        )
    }
    const remark = (): string | undefined => {
        if (isAbroadSaid) return undefined
        if (abroad !== undefined) return t('problem.abroad', { name: abroad.label })
        return places.length === 0 ? t(searching ? 'searching' : 'problem.noMatch') : undefined
    }
    const takenOnReturn = matchTypedName(query, found)
    return (
        <>
            {remark() !== undefined && (
                <Text variant="detail" role="status" paddingHorizontal="l" paddingVertical="m">
                    {remark()}
                </Text>
            )}
            {places.map((place) => (
                <ListRow
                    key={place.placeId}
                    title={place.label}
                    detail={place.detail}
                    aria-label={[place.label, place.detail, t(`kind.${place.kind}`)].filter(Boolean).join(', ')}
                    badge={<Glyph icon={ICONS[place.kind]} />}
                    trailing={
                        place === takenOnReturn ? <Glyph icon={CornerDownLeft} color="textQuiet" size="small" /> : null
                    }
                    paddingVertical="s"
                    onPress={() => onChoose(place)}
                />
            ))}
        </>
    )
}
