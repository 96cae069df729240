import { sum } from '@motorway-traffic/shared'

import type { RouteLine, Stretch } from '../geometry/route-line.ts'

export const WHOLE: Stretch = { startM: 0, endM: Infinity }

export const lengthM = ({ startM, endM }: Stretch): number => endM - startM

export const totalM = (stretches: readonly Stretch[]): number => sum(stretches.map(lengthM))

export const overlapM = (first: Stretch, second: Stretch): number =>
    Math.max(0, Math.min(first.endM, second.endM) - Math.max(first.startM, second.startM))

export const offMotorwayM = ({ roadways }: RouteLine, within = WHOLE): number =>
    sum(roadways.map((each) => (each.kind !== 'ramp' && each.roadIds.length === 0 ? overlapM(each, within) : 0)))
