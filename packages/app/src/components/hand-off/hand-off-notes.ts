import { t } from 'i18next'

import type { Plan } from './plan'
import type { HandOffSession } from './use-hand-off'

/** Whatever will be different in the other app from what the user sees here. */
export const handOffNotes = (session: HandOffSession, plan: Plan): string[] => {
    const { refused, path } = session
    const app = t(`handOff:app.${plan.target}`)
    const fellBack = session.app !== 'system' && session.app !== plan.target && session.app !== refused
    const splitNote =
        plan.maxStops === 0
            ? t('handOff:oneDestination', { app })
            : t('handOff:fewStops', { app, stops: plan.maxStops })
    return [
        fellBack && t('handOff:missing', { app: t(`handOff:app.${session.app}`) }),
        refused !== undefined && t('handOff:refused', { app: t(`handOff:app.${refused}`) }),
        plan.legs.length > 1 && splitNote,
        plan.legs.some(({ to }) => path[to]?.label === null) && t('handOff:endsOnRoad'),
        plan.ignoresStart && t('handOff:ignoresStart', { app, start: path[0]?.label ?? '' }),
        session.usedSavedPosition && t('status:savedPosition'),
    ].filter((note) => note !== false)
}
