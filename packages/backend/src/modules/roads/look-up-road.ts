import { type FeedEntry, type Section, type SectionStates, toRoadId } from '@motorway-traffic/shared'

import { ApiFailure } from '../../common/errors.ts'
import { COLD_START_WAIT_MS, type Feed } from '../../sources/operator/feed.ts'

import { alongTheRoad } from './along-the-road.ts'

interface RoadEntries {
    entries: readonly FeedEntry[]
    sections: SectionStates
}

/** One road's entries, in order along it. Only a known road is loaded, so no client can make us call the operator. */
export const lookUpRoad = async (feed: Feed, typedId: string, sections: readonly Section[]): Promise<RoadEntries> => {
    const unknownRoad = (): ApiFailure => new ApiFailure('unknown-road', `There is no motorway "${typedId}".`)
    const roadId = toRoadId(typedId)
    if (roadId === null) throw unknownRoad()

    const askedAt = performance.now()
    const roads = await feed.roads()
    if (roads.length === 0) {
        const failed = sections.map((section) => [section, { status: 'failed', fetchedAt: null }] as const)
        return { entries: [], sections: Object.fromEntries(failed) }
    }
    if (!roads.some(({ id }) => id === roadId)) throw unknownRoad()

    const states = await feed.load([roadId], sections, COLD_START_WAIT_MS - (performance.now() - askedAt))
    const entries = alongTheRoad(feed.entriesOf(roadId)).filter(({ section }) => sections.includes(section))
    return { entries, sections: states }
}
