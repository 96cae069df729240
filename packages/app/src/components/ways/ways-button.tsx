import { roadDisplayName, type ThroughPoint } from '@motorway-traffic/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RoadSign } from '../roads/road-sign'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import type { Ways } from './use-ways'
import { WaysDialog } from './ways-dialog'

interface WaysButtonProps {
    ways: Ways
    onChoose: (through: ThroughPoint[]) => void
}

/** The motorways of the way on show, in driving order. It opens the comparison. */
export const WaysButton = ({ ways, onChoose }: WaysButtonProps): ReactElement => {
    const { t } = useTranslation('ways')
    const [open, setOpen] = useState(false)
    const roads = ways.shown.answer?.route.roads ?? []
    const others = ways.all.length > 1 ? t('others', { count: ways.all.length - 1 }) : t('title')
    return (
        <>
            <Tappable
                aria-label={`${t('compare')}. ${[...roads.map(roadDisplayName), others].join(', ')}`}
                onPress={() => setOpen(true)}
                flexDirection="row"
                alignItems="center"
                gap="xs"
            >
                <Box flex={1} flexDirection="row" flexWrap="wrap" gap="xs">
                    {roads.map((roadId, index) => (
                        <RoadSign key={index} roadId={roadId} small />
                    ))}
                </Box>
                <Text variant="detailStrong" color="routeLine">
                    {others}
                </Text>
                <Glyph icon={ChevronRight} color="routeLine" size="small" />
            </Tappable>
            {open && (
                <WaysDialog
                    ways={ways}
                    onChoose={(through) => {
                        setOpen(false)
                        onChoose(through)
                    }}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    )
}
