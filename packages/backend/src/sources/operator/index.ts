import type { Clock } from '../../common/clock.ts'
import type { Logger } from '../../common/logger.ts'

import type { Feed } from './feed.ts'
import { openLocalFeed } from './local-feed.ts'
import { recordedReplies } from './recording.ts'

export { type LocalFeed, type LocalReplies, openLocalFeed } from './local-feed.ts'
export type { Service } from './services.ts'

export const DEFAULT_FEED_ADDRESS = 'https://verkehr.autobahn.de/o/autobahn'

export const openFeed = ({
    address,
    clock,
    log,
}: {
    address: string
    dataDir: string
    clock: Clock
    log: Logger
}): Promise<Feed> =>
    Promise.resolve(openLocalFeed({ source: 'recorded', replies: recordedReplies(address), clock, log }))
