import { type RouteCheckAnswer, type Section, SECTIONS } from '@motorway-traffic/shared'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { changeSetting, useSettings } from '../../stores/settings'
import { sizes, theme } from '../../theme'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

/** Null where finding nothing proves nothing. */
const countOf = ({ items, sections, verdict }: RouteCheckAnswer, section: Section): number | null => {
    const count = items.filter((entry) => entry.section === section && entry.relevance === 'affects').length
    const isUnchecked = sections[section]?.status === 'failed' || verdict.unchecked.some((other) => other === section)
    return count === 0 && isUnchecked ? null : count
}

/** Counts, filters and the map's legend in one. */
export const SectionChips = ({ answer }: { answer: RouteCheckAnswer }): ReactElement => {
    const { t } = useTranslation(['common', 'routeResult'])
    const shown = useSettings((settings) => settings.shownSections)
    const toggle = (section: Section): void =>
        void changeSetting(
            'shownSections',
            SECTIONS.filter((other) => shown.includes(other) !== (other === section))
        )
    return (
        <Box role="group" aria-label={t('routeResult:filters')} flexDirection="row" flexWrap="wrap" gap="xs">
            {SECTIONS.map((section) => {
                const active = shown.includes(section)
                const count = countOf(answer, section)
                return (
                    <Tappable
                        key={section}
                        role="checkbox"
                        aria-checked={active}
                        aria-label={`${t(`section.${section}`)} ${count ?? t('routeResult:notChecked')}`}
                        onPress={() => toggle(section)}
                        flexGrow={1}
                        alignItems="center"
                        justifyContent="center"
                        paddingVertical="xs"
                        borderRadius="input"
                        borderWidth={sizes.hairline}
                        borderColor="outline"
                        backgroundColor={active ? 'hairline' : 'none'}
                    >
                        <Box flexDirection="row" alignItems="center" gap="xs">
                            <Disc {...SECTION_LOOKS[section]} size="small" muted={!active} />
                            <Text variant="detailStrong">{count ?? '?'}</Text>
                        </Box>
                        <Text variant="caption" color={active ? 'text' : 'textSoft'}>
                            {t(`section.${section}`)}
                        </Text>
                        {active && (
                            <Box
                                position="absolute"
                                top={-theme.spacing.xs}
                                right={-theme.spacing.xs / 2}
                                borderRadius="round"
                                backgroundColor="text"
                            >
                                <Glyph icon={Check} color="ink" size="tiny" />
                            </Box>
                        )}
                    </Tappable>
                )
            })}
        </Box>
    )
}
