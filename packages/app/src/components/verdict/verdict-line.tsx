import type { RouteCheckAnswer, RouteItem, RouteReport } from '@motorway-traffic/shared'
import Info from 'lucide-react-native/icons/info'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { joinFacts } from '../../lib/format'
import { Disc } from '../ui/disc'
import { IconButton } from '../ui/icon-button'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { tripStatements } from './trip-statements'
import { VerdictDetails } from './verdict-details'
import { verdictLook } from './verdict-look'

// More would take a second line on most phones.
const LONGEST_HEADING = 28

interface VerdictLineProps {
    answer: RouteCheckAnswer
    /** The closures that this way goes round. */
    avoids?: readonly RouteReport[]
    onOpen: (entry: RouteItem) => void
}

/** The worst thing in full and the others in a few words. A tap opens the report that it names. */
export const VerdictLine = ({ answer, avoids = [], onOpen }: VerdictLineProps): ReactElement => {
    const { t } = useTranslation('verdict')
    const [detailed, setDetailed] = useState(false)
    const statements = tripStatements(answer, avoids)
    const [{ title, detail, about }, ...rest] = statements
    const others = rest.filter(({ isAside }) => isAside !== true)
    const named = answer.items.find(({ item, alongM }) => item.id === about?.id && alongM === about.alongM)
    return (
        <Box flexDirection="row" alignItems="flex-start">
            <Box flex={1} role="status" aria-live="polite" testID={`verdict-${answer.verdict.level}`}>
                <Box role="heading" aria-level={1}>
                    <Tappable
                        flexDirection="row"
                        alignItems="center"
                        gap="s"
                        onPress={() => (named === undefined ? setDetailed(true) : onOpen(named))}
                    >
                        <Disc {...verdictLook(answer.verdict)} />
                        <Box flex={1}>
                            <Text variant={title.length > LONGEST_HEADING ? 'strong' : 'heading'}>{title}</Text>
                            {detail !== '' && <Text variant="detail">{detail}</Text>}
                            {others.length > 0 && (
                                <Text variant="detail" color="text">
                                    {joinFacts(...others.map((other) => other.title))}
                                </Text>
                            )}
                        </Box>
                    </Tappable>
                </Box>
            </Box>
            <IconButton
                quiet
                icon={Info}
                label={t('details')}
                alignItems="flex-end"
                onPress={() => setDetailed(true)}
            />
            {detailed && (
                <VerdictDetails
                    answer={answer}
                    statements={statements}
                    onOpen={onOpen}
                    onClose={() => setDetailed(false)}
                />
            )}
        </Box>
    )
}
