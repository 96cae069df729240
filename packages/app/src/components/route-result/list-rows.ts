import { isReportEntry, type RouteItem, type RouteReport, type Section } from '@motorway-traffic/shared'

export type Parts = [RouteReport, ...RouteReport[]]

export type ResultRow = { key: string } & (
    | { type: 'item'; entry: RouteItem; isPart: boolean }
    | { type: 'project'; parts: Parts; open: boolean }
    | { type: 'filtered'; count: number }
    | { type: 'nearby'; count: number; open: boolean }
)

export interface ListView {
    sections: readonly Section[]
    nearbyOpen: boolean
    /** Keys of project rows. */
    openProjects: readonly string[]
}

/** An item that is driven twice is listed twice, so its id is not enough. */
export const keyOf = ({ section, item, alongM }: RouteItem): string => `${section}:${item.id}:${alongM}`

export const bearsOnTrip = ({ relevance, closeCall }: RouteItem): boolean => relevance === 'affects' || closeCall

/** What the list and the map both show. */
export const shownItems = (items: readonly RouteItem[], sections: readonly Section[], nearby: boolean): RouteItem[] =>
    items.filter((entry) => sections.includes(entry.section) && (nearby || bearsOnTrip(entry)))

const continues = ([first]: Parts, { section, item }: RouteReport): boolean =>
    section === 'roadworks' &&
    first.section === section &&
    item.projectId !== null &&
    item.projectId === first.item.projectId

const itemRow = (entry: RouteItem, isPart = false): ResultRow => ({ type: 'item', key: keyOf(entry), entry, isPart })

// A rest area between two parts does not split their project.
const groupProjects = (items: readonly RouteItem[]): (Parts | RouteItem)[] => {
    const groups: (Parts | RouteItem)[] = []
    let latest: Parts | undefined
    for (const entry of items) {
        if (!isReportEntry(entry)) groups.push(entry)
        else if (latest !== undefined && continues(latest, entry)) latest.push(entry)
        else groups.push((latest = [entry]))
    }
    return groups
}

export const listRows = (
    items: readonly RouteItem[],
    { sections, nearbyOpen, openProjects }: ListView
): ResultRow[] => {
    const chosen = shownItems(items, sections, true)
    const nearby = chosen.filter((entry) => !bearsOnTrip(entry))
    const filtered = items.filter(
        (entry) => isReportEntry(entry) && bearsOnTrip(entry) && !sections.includes(entry.section)
    )
    const summary = (type: 'filtered' | 'nearby', { length }: RouteItem[]): ResultRow[] =>
        length === 0 ? [] : [{ type, key: type, count: length, open: nearbyOpen }]
    return [
        ...groupProjects(chosen.filter(bearsOnTrip)).flatMap((group): ResultRow[] => {
            if (!Array.isArray(group)) return [itemRow(group)]
            if (group.length === 1) return [itemRow(group[0])]
            const key = `project:${keyOf(group[0])}`
            const open = openProjects.includes(key)
            return [
                { type: 'project', key, parts: group, open },
                ...(open ? group.map((part) => itemRow(part, true)) : []),
            ]
        }),
        ...summary('filtered', filtered),
        ...summary('nearby', nearby),
        ...(nearbyOpen ? nearby.map((entry) => itemRow(entry)) : []),
    ]
}

/** A closed project stands for its parts. */
export const showsItem = (row: ResultRow, key: string | undefined): boolean =>
    row.key === key || (row.type === 'project' && !row.open && row.parts.some((part) => keyOf(part) === key))
