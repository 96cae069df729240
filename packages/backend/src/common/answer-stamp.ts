import type { Answer, DataSource } from '@motorway-traffic/shared'

import { toInstant } from './clock.ts'

export const answerStamp = (source: DataSource, nowMs: number): Answer => ({ source, now: toInstant(nowMs) })
