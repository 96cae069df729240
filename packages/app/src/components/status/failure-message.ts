import type { RoutePoint } from '@motorway-traffic/shared'
import { t } from 'i18next'

import type { FailureReason, RequestFailure } from '../../api/request-failure'

import type { statusStrings } from './status.i18n'

const WORDING: Partial<Record<FailureReason, keyof typeof statusStrings.en.failure>> = {
    offline: 'offline',
    timeout: 'timeout',
    unreachable: 'unreachable',
    'bad-answer': 'badAnswer',
    'insecure-address': 'insecureAddress',
    'invalid-request': 'refused',
    'body-too-large': 'refused',
    'unknown-road': 'unknownRoad',
    'departure-too-far': 'departureTooFar',
    'point-off-map': 'pointOffMap',
    'point-unreachable': 'pointUnreachable',
    'request-timeout': 'timeout',
    'rate-limited': 'busy',
    overloaded: 'busy',
}

/** With the route's points, it names the one at fault. */
export const failureMessage = ({ reason, pointIndex }: RequestFailure, points?: readonly RoutePoint[]): string => {
    const label = pointIndex === undefined ? undefined : points?.[pointIndex]?.label
    const point = label === undefined ? t('status:aPoint') : t('status:point', { label })
    return t(`status:failure.${WORDING[reason] ?? 'server'}`, { point })
}
