import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { queryProblem } from '../../api/places'
import { Glyph } from '../ui/glyph'
import { ListRow } from '../ui/list-row'
import { Box } from '../ui/primitives'

import { KnownPlaces } from './known-places'
import { PlaceMatches } from './place-matches'
import type { RouteDraft } from './route-draft'
import { neighboursOf, placeFrom, type RouteField } from './route-fields'

interface FieldSuggestionsProps {
    draft: RouteDraft
    field: RouteField
    label: string
}

export const FieldSuggestions = ({ draft, field, label }: FieldSuggestionsProps): ReactElement => {
    const { t } = useTranslation('routeEditor')
    const query = field.text.trim()
    return (
        <Box role="group" aria-label={t('suggestions', { field: label })}>
            <ListRow
                title={t('myLocation')}
                badge={<Glyph icon={Navigation} color="routeLine" />}
                trailing={null}
                paddingVertical="s"
                disabled={field.locating}
                onPress={() => void draft.locate(field.id)}
            />
            {query === '' && (
                <KnownPlaces
                    neighbours={neighboursOf(draft.fields, field.id)}
                    onChoose={(place) => draft.choose(field.id, place)}
                />
            )}
            {field.place === undefined && queryProblem(query) === undefined && (
                <PlaceMatches
                    query={query}
                    isAbroadSaid={field.problem === 'abroad'}
                    onChoose={(place) => draft.choose(field.id, placeFrom(place))}
                />
            )}
        </Box>
    )
}
