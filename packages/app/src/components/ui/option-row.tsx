import Check from 'lucide-react-native/icons/check'
import type { ComponentProps, ReactElement } from 'react'

import { Glyph } from './glyph'
import { ListRow } from './list-row'

/** One of a group of rows of which exactly one is chosen. */
export const OptionRow = ({ chosen, ...row }: ComponentProps<typeof ListRow> & { chosen: boolean }): ReactElement => (
    <ListRow
        role="radio"
        aria-checked={chosen}
        backgroundColor={chosen ? 'recessed' : 'none'}
        trailing={chosen ? <Glyph icon={Check} color="text" /> : null}
        {...row}
    />
)
