import type { ReactElement } from 'react'

import { joinFacts } from '../../lib/format'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { ListRow } from '../ui/list-row'
import { Text } from '../ui/primitives'

import { keyFacts, type ServiceEntry, whereabouts } from './service-words'
import { TruckBadge } from './truck-badge'

interface ServiceRowProps {
    entry: ServiceEntry
    onPress: () => void
    /** Goes before the motorway and direction, such as the kilometre on a route. */
    lead?: string
    note?: string
    /** Whether any row of its list has a live count. If none has, a missing one is not worth saying. */
    hasLiveCounts: boolean
}

export const ServiceRow = ({ entry, lead, note, hasLiveCounts, onPress }: ServiceRowProps): ReactElement => {
    const facts = keyFacts(entry)
    return (
        <ListRow
            title={entry.item.name}
            detail={joinFacts(lead, whereabouts(entry.item))}
            badge={<Disc {...SECTION_LOOKS[entry.section]} />}
            onPress={onPress}
        >
            {facts !== '' && <Text variant="detail">{facts}</Text>}
            {entry.section === 'parking' && hasLiveCounts && <TruckBadge area={entry.item} />}
            {note !== undefined && (
                <Text variant="detail" color="textQuiet">
                    {note}
                </Text>
            )}
        </ListRow>
    )
}
