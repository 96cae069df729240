import type { RouteCheckAnswer } from '@motorway-traffic/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'

import { Disc } from '../ui/disc'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { verdictCaveats } from './verdict-caveats'
import { verdictLook } from './verdict-look'
import { verdictStatements } from './verdict-sentence'

const ROW = { flexDirection: 'row', alignItems: 'center', gap: 's' } as const

interface VerdictLineProps {
    answer: RouteCheckAnswer
    /** Opens the report that it names. */
    onPress?: () => void
}

export const VerdictLine = ({ answer, onPress }: VerdictLineProps): ReactElement => {
    const { verdict } = answer
    const [worst, ...others] = verdictStatements(verdict, Date.parse(answer.departAt))
    const words = (
        <>
            <Disc {...verdictLook(verdict)} />
            <Box flex={1} paddingLeft="xs">
                <Text variant="heading">{worst}</Text>
                {others.map((statement) => (
                    <Text key={statement} variant="detail" color="text">
                        {statement}
                    </Text>
                ))}
            </Box>
        </>
    )
    return (
        <Box gap="xs" role="status" aria-live="polite" testID={`verdict-${verdict.level}`}>
            {onPress === undefined ? (
                <Box {...ROW}>{words}</Box>
            ) : (
                <Tappable {...ROW} onPress={onPress}>
                    {words}
                    <Glyph icon={ChevronRight} color="textQuiet" size="small" />
                </Tappable>
            )}
            <Text variant="caption">{verdictCaveats(answer)}</Text>
        </Box>
    )
}
