import type { ReactElement } from 'react'

import type { Colour } from '../../theme'
import { Text } from '../ui/primitives'

interface HeadlineProps {
    /** The first is set in bold. */
    phrases: readonly string[]
    /** A word that goes before it all, such as "New". */
    flag?: string
}

export const Headline = ({ phrases: [first, ...rest], flag }: HeadlineProps): ReactElement => (
    <Text variant="strong">
        {flag !== undefined && <Text variant="strong" color="routeLine">{`${flag} · `}</Text>}
        {first}
        {rest.length > 0 && <Text variant="detail" color="text">{` · ${rest.join(' · ')}`}</Text>}
    </Text>
)

interface SummaryLineProps {
    text: string
    color?: Colour
    numberOfLines?: number
}

/** Takes no room when it has nothing to say. */
export const SummaryLine = ({ text, color = 'textSoft', numberOfLines }: SummaryLineProps): ReactElement | null =>
    text === '' ? null : (
        <Text variant="detail" color={color} numberOfLines={numberOfLines}>
            {text}
        </Text>
    )
