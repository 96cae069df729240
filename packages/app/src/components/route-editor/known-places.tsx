import { type LatLon, positionKey } from '@motorway-traffic/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import History from 'lucide-react-native/icons/history'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSavedRoutes } from '../../stores/saved-routes'
import { Button } from '../ui/button'
import { ErrorText } from '../ui/error-text'
import { Glyph } from '../ui/glyph'
import { ListRow } from '../ui/list-row'

import {
    clearPlaces,
    distinctPlaces,
    type KnownPlace,
    restoreRecentPlaces,
    savedPlaces,
    useRecentPlaces,
} from './recent-places'

const MAX_OFFERED = 5
const RECENT_BEFORE_SAVED = 3

interface KnownPlacesProps {
    /** Those of the fields before and after, which this one must not repeat. */
    neighbours: readonly LatLon[]
    onChoose: (place: KnownPlace) => void
}

/** Recent places and those of saved routes, for a field in which nothing is typed yet. */
export const KnownPlaces = ({ neighbours, onChoose }: KnownPlacesProps): ReactElement | null => {
    const { t } = useTranslation('routeEditor')
    const { places, clearedAt } = useRecentPlaces()
    const routes = useSavedRoutes((state) => state.routes)
    const [clearFailed, setClearFailed] = useState(false)
    useEffect(() => void restoreRecentPlaces(), [])

    const isFree = (place: LatLon): boolean => !neighbours.map(positionKey).includes(positionKey(place))
    const [recent, saved] = [places.filter(isFree), savedPlaces(routes, clearedAt).filter(isFree)]
    const offered = distinctPlaces([...recent.slice(0, RECENT_BEFORE_SAVED), ...saved, ...recent]).slice(0, MAX_OFFERED)
    if (offered.length === 0) return null
    return (
        <>
            {offered.map((place) => (
                <ListRow
                    key={positionKey(place)}
                    title={place.label}
                    aria-label={t(recent.includes(place) ? 'recentPlace' : 'savedPlace', { name: place.label })}
                    badge={<Glyph icon={recent.includes(place) ? History : Bookmark} />}
                    trailing={null}
                    paddingVertical="s"
                    onPress={() => onChoose(place)}
                />
            ))}
            <Button
                look="plain"
                alignSelf="flex-end"
                label={t('clearPlaces')}
                onPress={() => void clearPlaces().catch(() => setClearFailed(true))}
            />
            {clearFailed && <ErrorText>{t('clearFailed')}</ErrorText>}
        </>
    )
}
