import { type Answer, REPORT_SECTIONS, type Section, SECTIONS, type SectionStates } from '@motorway-traffic/shared'

export type SectionedAnswer = Answer & { sections?: SectionStates }

export const sectionsWith = (
    status: 'stale' | 'failed',
    answer: SectionedAnswer,
    among: readonly Section[] = SECTIONS
): Section[] => among.filter((section) => answer.sections?.[section]?.status === status)

/** An answer from the future is from before the backend's clock was set back, so its age is unknown. */
export const isOlderThan = (freshMs: number, answer: Answer, nowMs: number): boolean => {
    const ageMs = nowMs - Date.parse(answer.now)
    return ageMs > freshMs || ageMs < -freshMs / 10
}

/** When the oldest of these sections was heard from. Reports set the time where there are any: they age fastest. */
export const dataTimeOf = (answer: SectionedAnswer, among: readonly Section[] = SECTIONS): number => {
    const timesOf = (sections: readonly Section[]): string[] =>
        sections.flatMap((section) => answer.sections?.[section]?.fetchedAt ?? [])
    const reportTimes = timesOf(REPORT_SECTIONS.filter((section) => among.includes(section)))
    return Math.min(...[answer.now, ...(reportTimes.length > 0 ? reportTimes : timesOf(among))].map(Date.parse))
}

/** When the app cannot renew an answer, its sections are as stale as when the backend cannot. */
export const unconfirmed = <Held extends { sections: SectionStates }>(answer: Held): Held => ({
    ...answer,
    sections: Object.fromEntries(
        Object.entries(answer.sections).map(([section, state]) => [
            section,
            state.status === 'ok' ? { ...state, status: 'stale' } : state,
        ])
    ),
})
