import Check from 'lucide-react-native/icons/check'
import Info from 'lucide-react-native/icons/info'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../ui/button'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'

import { handOffNotes } from './hand-off-notes'
import { type Leg, type Plan, wholeRouteInstead } from './plan'
import type { HandOffSession } from './use-hand-off'

interface PlanButtonsProps {
    session: HandOffSession
    plan: Plan
    onOpen: (plan: Plan, leg: Leg) => void
}

export const PlanButtons = ({ session, plan, onOpen }: PlanButtonsProps): ReactElement => {
    const { t } = useTranslation('handOff')
    const { path, reached, device } = session
    const next = plan.legs.find(({ to }) => to > reached) ?? plan.legs[0]
    const whole = wholeRouteInstead(plan, session, device)
    const nameOf = (index: number): string =>
        path[index]?.label ??
        t('waypoint', { number: path.slice(0, index + 1).filter(({ label }) => label === null).length })
    const labelOf = ({ from, to }: Leg, index: number): string =>
        plan.legs.length === 1
            ? t('openIn', { app: t(`app.${plan.target}`) })
            : t('leg', { number: index + 1, from: nameOf(from), to: nameOf(to) })
    const opened = (leg: Leg): boolean => next !== undefined && leg.to <= next.from
    return (
        <Box gap="s">
            {handOffNotes(session, plan).map((note) => (
                <Box key={note} flexDirection="row" gap="s" paddingBottom="xs">
                    <Glyph icon={Info} color="works" />
                    <Text variant="detail" style={{ flexShrink: 1 }}>
                        {note}
                    </Text>
                </Box>
            ))}
            {plan.legs.map((leg, index) => (
                <Button
                    key={leg.from}
                    label={labelOf(leg, index)}
                    {...(leg === next
                        ? { icon: Navigation, accessibilityHint: plan.legs.length > 1 ? t('nextLeg') : undefined }
                        : { look: 'outlined', icon: opened(leg) ? Check : undefined })}
                    onPress={() => onOpen(plan, leg)}
                />
            ))}
            {whole?.legs.map((leg) => (
                <Button
                    key={whole.target}
                    look="outlined"
                    marginTop="s"
                    label={t('wholeRoute', { app: t(`app.${whole.target}`) })}
                    onPress={() => onOpen(whole, leg)}
                />
            ))}
        </Box>
    )
}
