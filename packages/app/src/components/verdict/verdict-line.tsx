import type { Verdict } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'

import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'

import { verdictLook } from './verdict-look'
import { verdictCaveats, verdictStatements } from './verdict-sentence'

export const VerdictLine = ({ verdict, referenceMs }: { verdict: Verdict; referenceMs: number }): ReactElement => {
    const [worst, ...others] = verdictStatements(verdict, referenceMs)
    return (
        <Box flexDirection="row" gap="m" role="status" aria-live="polite" testID={`verdict-${verdict.level}`}>
            <Disc {...verdictLook(verdict)} />
            <Box flex={1}>
                <Text variant="heading" role="heading">
                    {worst}
                </Text>
                {others.map((statement) => (
                    <Text key={statement} variant="detail" color="text">
                        {statement}
                    </Text>
                ))}
                <Text variant="caption">{verdictCaveats(verdict)}</Text>
            </Box>
        </Box>
    )
}
