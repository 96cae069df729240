import { roadDisplayName } from '@motorway-traffic/shared'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Route from 'lucide-react-native/icons/route'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { SavedRoute } from '../../lib/saved-route'
import { sizes } from '../../theme'
import { RoadSign } from '../roads/road-sign'
import { Glyph } from '../ui/glyph'
import { Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

interface ScopeButtonProps {
    route: SavedRoute | undefined
    roadId: string | null
    onPress: () => void
}

/** Shows which motorway or route is listed, and leads to the choice of another. */
export const ScopeButton = ({ route, roadId, onPress }: ScopeButtonProps): ReactElement => {
    const { t } = useTranslation('services')
    const road = roadId === null ? undefined : roadDisplayName(roadId)
    const chosen = route === undefined ? road : t('along', { name: route.name })
    return (
        <Tappable
            aria-label={chosen === undefined ? t('choose') : `${chosen}. ${t('choose')}`}
            onPress={onPress}
            flexDirection="row"
            alignItems="center"
            gap="m"
            paddingHorizontal="m"
            paddingVertical="s"
            borderRadius="input"
            borderWidth={sizes.hairline}
            borderColor="outline"
            backgroundColor="recessed"
        >
            {route !== undefined && <Glyph icon={Route} color="routeLine" />}
            {route === undefined && roadId !== null && <RoadSign roadId={roadId} />}
            <Text style={{ flex: 1 }}>
                {route === undefined && roadId !== null ? t('wholeRoad') : (chosen ?? t('choose'))}
            </Text>
            <Glyph icon={ChevronDown} />
        </Tappable>
    )
}
