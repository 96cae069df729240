import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../ui/button'
import { Box } from '../ui/primitives'

import { isStopAt } from './route-fields'

const MOVES = [
    { step: -1, name: 'moveUp', icon: ArrowUp },
    { step: 1, name: 'moveDown', icon: ArrowDown },
] as const

interface StopMovesProps {
    index: number
    count: number
    onMove: (toIndex: number) => void
}

/** Reorders without dragging, for screen readers and keyboards. */
export const StopMoves = ({ index, count, onMove }: StopMovesProps): ReactElement => {
    const { t } = useTranslation('routeEditor')
    return (
        <Box flexDirection="row" flexWrap="wrap">
            {MOVES.filter(({ step }) => isStopAt(index + step, count)).map(({ step, name, icon }) => (
                <Button key={name} look="plain" icon={icon} label={t(name)} onPress={() => onMove(index + step)} />
            ))}
        </Box>
    )
}
