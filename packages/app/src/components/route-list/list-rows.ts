import { isOnOurWay, isReportEntry, type RouteItem, type Section } from '@motorway-traffic/shared'

import { asideFinding, type Finding, type Findings } from './findings'

export type Fold = 'coming' | 'quiet' | 'nearby'

export type ListRow = { key: string } & (
    | { type: 'finding'; finding: Finding }
    | { type: 'fold'; fold: Fold; count: number; findings: readonly Finding[]; open: boolean }
    | { type: 'filtered'; count: number }
    | { type: 'pending' }
)

export interface ListView {
    sections: readonly Section[]
    openFolds: readonly Fold[]
    /** Holds what is on the other side or not passed. Undefined until that has been loaded. */
    beside: readonly RouteItem[] | undefined
    /** How many of those the answer left out. */
    leftOut: Partial<Record<Section, number>>
}

export interface ListContent {
    rows: ListRow[]
    /** What the map and the strip show: every row's finding, and the quiet ones even while they are folded. */
    findings: Finding[]
}

const findingRow = (finding: Finding): ListRow => ({ type: 'finding', key: finding.key, finding })

export const listContent = ({ met, coming, idle }: Findings, view: ListView): ListContent => {
    const { sections, openFolds, beside, leftOut } = view
    const isChosen = ({ section }: Finding): boolean => sections.includes(section)
    const chosen = met.filter(isChosen)
    const quiet = chosen.filter(({ weight }) => weight === 'quiet')
    const hidden = met.filter((finding) => isReportEntry(finding.lead) && !isChosen(finding)).length
    const nearby = [...idle, ...(beside ?? []).filter((entry) => !isOnOurWay(entry))]
        .sort((first, second) => first.alongM - second.alongM)
        .map(asideFinding)
        .filter(isChosen)
    const missing = beside === undefined ? sections.reduce((sum, section) => sum + (leftOut[section] ?? 0), 0) : 0

    const folded = (fold: Fold, findings: readonly Finding[], toLoad = 0): ListRow[] => {
        const [count, open] = [findings.length + toLoad, openFolds.includes(fold)]
        if (count === 0) return []
        const pending: ListRow[] = toLoad > 0 ? [{ type: 'pending', key: 'pending' }] : []
        return [
            { type: 'fold', key: fold, fold, count, findings, open },
            ...(open ? [...pending, ...findings.map(findingRow)] : []),
        ]
    }
    // For only one, a fold would cost a tap and save no room.
    const foldsQuiet = quiet.length > 1
    const rows: ListRow[] = [
        ...folded('coming', coming.filter(isChosen)),
        ...chosen.filter(({ weight }) => weight === 'marked' || !foldsQuiet).map(findingRow),
        ...(foldsQuiet ? folded('quiet', quiet) : []),
        ...(hidden > 0 ? [{ type: 'filtered', key: 'filtered', count: hidden } as const] : []),
        ...folded('nearby', nearby, missing),
    ]
    const aside = rows.flatMap((row) => (row.type === 'finding' && row.finding.weight === 'aside' ? row.finding : []))
    return { rows, findings: [...chosen, ...aside] }
}
