import Search from 'lucide-react-native/icons/search'
import Signpost from 'lucide-react-native/icons/signpost'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { roadsCall } from '../../api/roads'
import { useResource } from '../../hooks/use-resource'
import { useSettings } from '../../stores/settings'
import { sizes } from '../../theme'
import { RoadSign } from '../roads/road-sign'
import { DataStatus } from '../status/data-status'
import { ResourceList } from '../status/resource-list'
import { EmptyState } from '../ui/empty-state'
import { ListRow } from '../ui/list-row'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { SearchField } from './search-field'
import { searchRoads } from './search-roads'

/** Every motorway's sign under a search field, led by the one that was viewed last. */
export const RoadList = ({ onChoose }: { onChoose: (roadId: string) => void }): ReactElement => {
    const { t } = useTranslation('motorways')
    const [query, setQuery] = useState('')
    const resource = useResource(roadsCall())
    const lastRoadId = useSettings((settings) => settings.lastRoadId)
    const found = searchRoads(resource.data?.items ?? [], query)
    const { width, fontScale } = useWindowDimensions()
    const columns = Math.max(1, Math.floor(width / (sizes.signColumn * fontScale)))
    const hasLast = query === '' && found.some(({ id }) => id === lastRoadId)
    return (
        <>
            <Box paddingHorizontal="l" paddingTop="m" paddingBottom="xs">
                <SearchField
                    label={t('search')}
                    placeholder={t('searchExample')}
                    value={query}
                    onChangeText={setQuery}
                    onSubmitEditing={() => query !== '' && found[0] !== undefined && onChoose(found[0].id)}
                    enterKeyHint="go"
                />
            </Box>
            <ResourceList
                // A list keeps its scroll offset, which would leave the best hits out of sight.
                key={`${query} ${columns}`}
                resource={resource}
                data={found}
                numColumns={columns}
                keyExtractor={({ id }) => id}
                renderItem={({ item: { id } }) => (
                    <Tappable
                        onPress={() => onChoose(id)}
                        alignItems="center"
                        paddingVertical="l"
                        borderBottomWidth={sizes.hairline}
                        borderColor="hairline"
                        pressedColor="recessed"
                    >
                        <RoadSign roadId={id} />
                    </Tappable>
                )}
                ListHeaderComponent={
                    <>
                        <DataStatus resource={resource} inset />
                        {hasLast && lastRoadId !== null && (
                            <ListRow
                                badge={<RoadSign roadId={lastRoadId} />}
                                title={t('lastViewed')}
                                backgroundColor="recessed"
                                onPress={() => onChoose(lastRoadId)}
                            />
                        )}
                    </>
                }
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
