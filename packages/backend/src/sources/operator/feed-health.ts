import {
    type HealthAnswer,
    isUnchecked,
    REPORT_SECTIONS,
    SECOND_MS,
    type Section,
    SECTIONS,
    type SectionState,
} from '@motorway-traffic/shared'

/** A few lists fail now and then, and nobody should be woken for that. */
const TOLERATED_SHARE_OF_ROADS = 0.05

export type FeedHealth = Pick<HealthAnswer, 'ok' | 'feedLoaded' | 'feedAgeS' | 'failingLists'>

interface Network {
    roadIds: readonly string[]
    stateOf: (roadId: string, section: Section) => SectionState
    isTried?: (roadId: string, section: Section) => boolean
    nowMs: number
}

/** Judges each road by the verdict's own rule, so that `ok` cannot disagree with what users are told. */
export const feedHealth = ({
    roadIds,
    stateOf,
    isTried = () => true,
    nowMs,
}: Network): Omit<FeedHealth, 'feedLoaded'> => {
    const reportStates = roadIds.map((roadId) => REPORT_SECTIONS.map((section) => stateOf(roadId, section)))
    const unchecked = reportStates.filter((states) => states.some((state) => isUnchecked(state, nowMs)))
    const agesMs = reportStates
        .flat()
        .flatMap(({ fetchedAt }) => (fetchedAt === null ? [] : nowMs - Date.parse(fetchedAt)))
    const failingIn = (section: Section): number =>
        roadIds.filter((roadId) => isTried(roadId, section) && stateOf(roadId, section).status !== 'ok').length
    return {
        ok: roadIds.length > 0 && unchecked.length <= Math.round(roadIds.length * TOLERATED_SHARE_OF_ROADS),
        feedAgeS: agesMs.length === 0 ? null : Math.round(Math.max(0, ...agesMs) / SECOND_MS),
        failingLists: Object.fromEntries(
            SECTIONS.map((section) => [section, failingIn(section)])
        ) as FeedHealth['failingLists'],
    }
}
