import { type RouteCheckAnswer, type Section, SECTIONS } from '@motorway-traffic/shared'
import { t } from 'i18next'
import { type ReactElement, useState } from 'react'

import { useIsNarrow } from '../../hooks/use-is-narrow'
import { changeSetting, useSettings } from '../../stores/settings'
import { sizes } from '../../theme'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import type { Finding } from './findings'

/** Null where a number would claim more than is known. */
const countOf = ({ sections, verdict }: RouteCheckAnswer, met: readonly Finding[], section: Section): number | null =>
    verdict.noMotorway || sections[section]?.status === 'failed' || verdict.unchecked.some((other) => other === section)
        ? null
        : met.filter((finding) => finding.section === section).length

const show = (section: Section, isShown: boolean): void => {
    const shown = useSettings.getState().shownSections
    void changeSetting(
        'shownSections',
        SECTIONS.filter((other) => (other === section ? isShown : shown.includes(other)))
    )
}

const SectionChip = ({ section, count }: { section: Section; count: number | null }): ReactElement => {
    const isShown = useSettings(({ shownSections }) => shownSections.includes(section))
    const [wanted, setWanted] = useState<boolean>()
    if (wanted === isShown) setWanted(undefined)
    const active = wanted ?? isShown
    // The chip is painted first, since the list and the map take several frames to follow.
    const toggle = (): void => {
        setWanted(!active)
        requestAnimationFrame(() => setTimeout(() => show(section, !active)))
    }
    return (
        <Tappable
            role="checkbox"
            aria-checked={active}
            aria-label={`${t(`common:section.${section}`)} ${count ?? t('routeList:notChecked')}`}
            onPress={toggle}
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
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
                {t(`common:section.${section}`)}
            </Text>
        </Tappable>
    )
}

/** Counts, filters and the map's legend in one. */
export const SectionChips = ({ answer, met }: { answer: RouteCheckAnswer; met: readonly Finding[] }): ReactElement => {
    // The German words fit into one row only without the page's margins.
    const isNarrow = useIsNarrow()
    return (
        <Box
            role="group"
            aria-label={t('routeList:filters')}
            flexDirection="row"
            flexWrap="wrap"
            gap="xs"
            paddingHorizontal={isNarrow ? 'xs' : 'l'}
            paddingBottom="s"
        >
            {SECTIONS.map((section) => (
                <SectionChip key={section} section={section} count={countOf(answer, met, section)} />
            ))}
        </Box>
    )
}
