import Search from 'lucide-react-native/icons/search'
import Signpost from 'lucide-react-native/icons/signpost'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { roadsCall } from '../../api/roads'
import { useResource } from '../../hooks/use-resource'
import { useSettings } from '../../stores/settings'
import { roadName } from '../roads/road-name'
import { RoadSign } from '../roads/road-sign'
import { ResourceList } from '../status/resource-list'
import { EmptyState } from '../ui/empty-state'
import { Glyph } from '../ui/glyph'
import { IconButton } from '../ui/icon-button'
import { ListRow } from '../ui/list-row'
import { Box } from '../ui/primitives'
import { TextField } from '../ui/text-field'

import { searchRoads } from './search-roads'

const MAX_QUERY_LENGTH = 20

/** Every motorway under a search field, led by the one that was viewed last. */
export const RoadList = ({ onChoose }: { onChoose: (roadId: string) => void }): ReactElement => {
    const { t } = useTranslation('motorways')
    const [query, setQuery] = useState('')
    const resource = useResource(roadsCall())
    const lastRoadId = useSettings((settings) => settings.lastRoadId)
    const found = searchRoads(resource.data?.items ?? [], query).map(({ id }) => ({ id, isLast: false }))
    const rows =
        query === '' ? [...found.flatMap(({ id }) => (id === lastRoadId ? { id, isLast: true } : [])), ...found] : found
    return (
        <>
            <Box paddingHorizontal="l" paddingTop="m" paddingBottom="xs">
                <TextField
                    label={t('search')}
                    placeholder={t('searchExample')}
                    hideLabel
                    value={query}
                    onChangeText={setQuery}
                    onSubmitEditing={() => query !== '' && found[0] !== undefined && onChoose(found[0].id)}
                    maxLength={MAX_QUERY_LENGTH}
                    autoCorrect={false}
                    enterKeyHint="go"
                    leading={<Glyph icon={Search} color="textQuiet" />}
                    trailing={
                        query !== '' && <IconButton quiet icon={X} label={t('clear')} onPress={() => setQuery('')} />
                    }
                />
            </Box>
            <ResourceList
                // A list keeps its scroll offset, which would leave the best hits out of sight.
                key={query}
                resource={resource}
                data={rows}
                keyExtractor={({ id, isLast }) => (isLast ? 'last' : id)}
                renderItem={({ item: { id, isLast } }) => (
                    <ListRow
                        badge={<RoadSign roadId={id} />}
                        title={roadName(id)}
                        detail={isLast ? t('lastViewed') : undefined}
                        backgroundColor={isLast ? 'recessed' : 'none'}
                        onPress={() => onChoose(id)}
                    />
                )}
                empty={
                    query === '' ? (
                        <EmptyState icon={Signpost} title={t('noRoads')} />
                    ) : (
                        <EmptyState icon={Search} title={t('noMatch')} hint={t('noMatchHint')} />
                    )
                }
            />
        </>
    )
}
