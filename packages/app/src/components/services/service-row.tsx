import type { ComponentProps, ReactElement } from 'react'

import { joinFacts } from '../../lib/format'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { ListRow } from '../ui/list-row'
import { Text } from '../ui/primitives'

import { keyFacts, type ServiceEntry, whereabouts } from './service-words'
import { TruckBadge } from './truck-badge'

interface ServiceRowProps extends Pick<ComponentProps<typeof ListRow>, 'trailing' | 'borderBottomWidth'> {
    entry: ServiceEntry
    onPress: () => void
    /** Goes before the motorway and direction, such as the kilometre on a route. */
    lead?: string
    note?: string
}

export const ServiceRow = ({ entry, lead, note, ...row }: ServiceRowProps): ReactElement => {
    const facts = keyFacts(entry)
    return (
        <ListRow
            title={entry.item.name}
            detail={joinFacts(lead, whereabouts(entry.item))}
            badge={<Disc {...SECTION_LOOKS[entry.section]} />}
            {...row}
        >
            {facts !== '' && <Text variant="detail">{facts}</Text>}
            {entry.section === 'parking' && <TruckBadge area={entry.item} />}
            {note !== undefined && (
                <Text variant="detail" color="textQuiet">
                    {note}
                </Text>
            )}
        </ListRow>
    )
}
