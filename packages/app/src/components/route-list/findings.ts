import {
    bearsOnTrip,
    comingUp,
    costsNothing,
    groupItems,
    isOnOurWay,
    type ItemGroup,
    type Period,
    type RouteItem,
    type Section,
    shownSection,
} from '@motorway-traffic/shared'

/** What a driver meets as one thing: one row, one marker, and one in a chip's count. */
export interface Finding {
    key: string
    /** Its colour and its chip. Whatever shuts the way is among the closures. */
    section: Section
    /** `quiet` is for roadworks that cost nothing, `aside` for what does not touch this trip. */
    weight: 'marked' | 'quiet' | 'aside'
    /** The part that does most. */
    lead: RouteItem
    /** In driving order. */
    parts: readonly [RouteItem, ...RouteItem[]]
    /** The parts that tell something of their own. */
    distinct: readonly RouteItem[]
    /** When a closure that is coming up begins and ends. */
    period?: Period
}

export interface Findings {
    /** What affects the trip or is a close call, in driving order. */
    met: Finding[]
    /** The soonest first. */
    coming: Finding[]
    /** On our way, but at other times. */
    idle: RouteItem[]
}

/** An item that is driven twice is listed twice, so its id is not enough. */
const keyOf = ({ section, item, alongM }: RouteItem): string => `${section}:${item.id}:${alongM}`

const metFinding = ({ lead, members: [first = lead, ...rest], parts }: ItemGroup): Finding => ({
    key: keyOf(first),
    section: shownSection(lead),
    weight: costsNothing(lead) ? 'quiet' : 'marked',
    lead,
    parts: [first, ...rest],
    distinct: parts,
})

export const asideFinding = (entry: RouteItem): Finding => ({
    key: keyOf(entry),
    section: shownSection(entry),
    weight: 'aside',
    lead: entry,
    parts: [entry],
    distinct: [entry],
})

export const findingsOf = (items: readonly RouteItem[], nowMs: number): Findings => {
    const coming = comingUp(items, nowMs).map(({ entry, period }) => ({ ...asideFinding(entry), period }))
    const comingEntries = new Set(coming.map(({ lead }) => lead))
    return {
        met: groupItems(items.filter(bearsOnTrip)).map(metFinding),
        coming,
        idle: items.filter((entry) => isOnOurWay(entry) && !bearsOnTrip(entry) && !comingEntries.has(entry)),
    }
}

export const isNew = ({ parts }: Finding, newIds: readonly string[]): boolean =>
    parts.some(({ item }) => newIds.includes(item.id))
