import type { ReactElement } from 'react'

import type { Colour } from '../../theme'
import { InsetCard } from '../ui/inset-card'
import { Text } from '../ui/primitives'

interface FigureCardProps {
    label: string
    figure: number | null
    /** Said in place of a figure that is not known. */
    missing: string
    color?: Colour
    note?: string
}

export const FigureCard = ({ label, figure, missing, color = 'text', note }: FigureCardProps): ReactElement => (
    <InsetCard accessible flexGrow={1} gap="none">
        <Text variant="detail">{label}</Text>
        {figure === null ? (
            <Text color="textQuiet">{missing}</Text>
        ) : (
            <Text variant="figure" color={color}>
                {figure}
            </Text>
        )}
        {note !== undefined && (
            <Text variant="detail" color="textQuiet">
                {note}
            </Text>
        )}
    </InsetCard>
)
