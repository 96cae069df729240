import type { Clock } from '../../common/clock.ts'
import { SetupFailure } from '../../common/errors.ts'
import type { Logger } from '../../common/logger.ts'
import { isWebAddress } from '../../common/web-address.ts'

import type { Feed } from './feed.ts'
import { openLiveFeed } from './live/live-feed.ts'
import { DEFAULT_PACE, type Pace } from './live/pace.ts'
import { openLocalFeed } from './local-feed.ts'
import { recordedReplies } from './recording.ts'

export type { Pace } from './live/pace.ts'
export { type LocalFeed, type LocalReplies, openLocalFeed } from './local-feed.ts'
export { recordedReplies } from './recording.ts'
export type { Service } from './services.ts'

export const DEFAULT_FEED_ADDRESS = 'https://verkehr.autobahn.de/o/autobahn'

interface FeedOptions {
    /** The operator's base address, or a recording's folder. */
    address: string
    dataDir: string
    clock: Clock
    log: Logger
    pace?: Pace | undefined
}

/** With one trailing slash, so that paths resolve below it and each feed has one spelling. */
const toBase = (address: string): URL => {
    const url = URL.canParse(address) ? new URL(address) : null
    if (url === null || url.href !== url.origin + url.pathname) {
        throw new SetupFailure(`The feed's address must be a plain URL such as ${DEFAULT_FEED_ADDRESS}`)
    }
    return new URL(url.origin + url.pathname.replace(/\/*$/, '/'))
}

export const openFeed = async ({ address, dataDir, clock, log, pace = DEFAULT_PACE }: FeedOptions): Promise<Feed> =>
    isWebAddress(address)
        ? openLiveFeed({ base: toBase(address), dataDir, pace, clock, log })
        : openLocalFeed({ source: 'recorded', replies: await recordedReplies(address), clock, log })
