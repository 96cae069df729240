import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { appsOn, type NavigationApp } from '../../lib/navigation-apps'
import { Chip } from '../ui/chip'
import { Dialog } from '../ui/dialog'
import { ErrorText } from '../ui/error-text'
import { InsetCard } from '../ui/inset-card'
import { Box, Text } from '../ui/primitives'

import { coordinates } from './links'
import { type Leg, type Plan, planHandOff } from './plan'
import { PlanButtons } from './plan-buttons'
import type { HandOffSession } from './use-hand-off'

interface HandOffDialogProps {
    session: HandOffSession
    onSwitchApp: (app: NavigationApp) => void
    onOpen: (plan: Plan, leg: Leg) => void
    onClose: () => void
}

export const HandOffDialog = ({ session, onSwitchApp, onOpen, onClose }: HandOffDialogProps): ReactElement => {
    const { t } = useTranslation(['handOff', 'common'])
    const plan = planHandOff(session.app, session, session.device)
    return (
        <Dialog title={t('choice')} onClose={onClose}>
            <Box role="radiogroup" aria-label={t('another')} flexDirection="row" flexWrap="wrap" columnGap="s">
                {appsOn(session.device.platform).map((app) => (
                    <Chip
                        key={app}
                        role="radio"
                        label={t(`app.${app}`)}
                        active={app === session.app}
                        onPress={() => onSwitchApp(app)}
                    />
                ))}
            </Box>
            {plan === undefined ? (
                <InsetCard>
                    <ErrorText>{t('nothingOpens')}</ErrorText>
                    {session.path.map((point, index) => (
                        <Box key={index}>
                            {(point.label ?? '') !== '' && <Text variant="detail">{point.label}</Text>}
                            <Text selectable>{coordinates(point)}</Text>
                        </Box>
                    ))}
                </InsetCard>
            ) : (
                <PlanButtons session={session} plan={plan} onOpen={onOpen} />
            )}
        </Dialog>
    )
}
