import { KNOWN_FACILITIES } from '@motorway-traffic/shared'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { TitledPart } from '../ui/titled-part'

import { FACILITY_ICONS } from './facility-icons'

/** The most wanted first, then whatever else the operator names, in its own words. */
export const FacilityList = ({ facilities }: { facilities: readonly string[] }): ReactElement => {
    const { t } = useTranslation('services')
    const known = KNOWN_FACILITIES.filter((facility) => facilities.includes(facility))
    const others = facilities.filter((label) => !known.some((facility) => facility === label))
    const lines = [
        ...known.map((facility) => ({ icon: FACILITY_ICONS[facility], label: t(`facility.${facility}`) })),
        ...others.map((label) => ({ icon: Check, label })),
    ]
    return (
        <TitledPart title={t('facilities')}>
            {lines.length === 0 && <Text color="textQuiet">{t('notReported')}</Text>}
            {lines.map(({ icon, label }) => (
                <Box key={label} flexDirection="row" alignItems="center" gap="m">
                    <Glyph icon={icon} />
                    <Text style={{ flexShrink: 1 }}>{label}</Text>
                </Box>
            ))}
        </TitledPart>
    )
}
