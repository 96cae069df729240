import type { RoutePoint } from '@motorway-traffic/shared'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { lookUpField } from './look-up-field'
import {
    type ChosenPlace,
    contentOf,
    fieldAt,
    haveSamePlaces,
    isBlank,
    isSearchProblem,
    markRepeated,
    markRequired,
    nextBlankField,
    pointsOf,
    type RouteField,
    withoutBlankStops,
    withoutPositionProblems,
    withoutRequestFailures,
} from './route-fields'

export interface RouteDraft {
    /** Start, stops and destination, in driving order. */
    fields: RouteField[]
    /** The field that shows suggestions. It outlasts the focus, which a tap on a suggestion takes away. */
    activeId: string | undefined
    /** What the fields held when the editor opened or the route was last checked. */
    keptContent: string
    activate: (id: string) => void
    /** From this field to the next that is still blank, if any. */
    moveOn: (id: string) => void
    type: (id: string, text: string) => void
    choose: (id: string, place: ChosenPlace) => void
    locate: (id: string) => Promise<void>
    lookUp: (id: string) => Promise<void>
    addStop: () => void
    removeStop: (id: string) => void
    moveStop: (id: string, toIndex: number) => void
    reverse: () => void
    /** Finds the place of every typed name. Undefined when a field has a problem, which it then shows. */
    complete: () => Promise<RoutePoint[] | undefined>
    keep: () => void
    forgetFailures: () => void
    /** Shows these points, unless it does already. */
    takeOver: (points: readonly RoutePoint[]) => void
}

export const hasUnkeptInput = ({ fields, keptContent }: RouteDraft): boolean => contentOf(fields) !== keptContent

/** Each open editor has a draft of its own. */
export const createRouteDraft = (points: readonly RoutePoint[] | undefined): StoreApi<RouteDraft> => {
    let fieldsMade = 0
    const newId = (): string => `field-${fieldsMade++}`
    const blankField = (): RouteField => ({ id: newId(), text: '' })
    const initial = points?.map((point) => fieldAt(newId(), point)) ?? [blankField(), blankField()]

    return createStore<RouteDraft>((set, get) => {
        const find = (id: string): RouteField | undefined => get().fields.find((field) => field.id === id)
        const others = (id: string): RouteField[] => get().fields.filter((field) => field.id !== id)
        const rearrange = (fields: RouteField[]): void => set({ fields: withoutPositionProblems(fields) })
        const put = (next: RouteField): void =>
            set({
                fields: get().fields.map((field) => {
                    if (field.id === next.id) return next
                    return field.problem === 'repeated' ? { ...field, problem: undefined } : field
                }),
            })
        const lookUp = async (id: string): Promise<void> => {
            const asked = find(id)
            if (asked === undefined || isBlank(asked)) return
            const answered = await lookUpField(asked)
            // The user may have typed on in the meantime.
            if (find(id) === asked) put(answered)
        }
        return {
            fields: initial,
            activeId: points === undefined ? initial[0]?.id : undefined,
            keptContent: contentOf(initial),
            activate: (activeId) => {
                const field = find(activeId)
                // The suggestions search again and speak for themselves.
                if (field !== undefined && isSearchProblem(field.problem)) put({ ...field, problem: undefined })
                set({ activeId })
            },
            moveOn: (id) => {
                if (get().activeId === id) set({ activeId: nextBlankField(get().fields, id)?.id })
            },
            type: (id, text) => {
                put({ id, text })
                set({ activeId: id })
            },
            choose: (id, place) => {
                put(fieldAt(id, place))
                get().moveOn(id)
            },
            locate: async (id) => {
                put({ id, text: '', ...find(id), locating: true, problem: undefined })
                await lookUp(id)
                if (find(id)?.place !== undefined && find(id)?.problem === undefined) get().moveOn(id)
            },
            lookUp,
            addStop: () => {
                const [{ fields }, stop] = [get(), blankField()]
                set({ fields: [...fields.slice(0, -1), stop, ...fields.slice(-1)], activeId: stop.id })
            },
            removeStop: (id) => {
                rearrange(others(id))
                if (get().activeId === id) set({ activeId: undefined })
            },
            moveStop: (id, toIndex) => {
                const [stop, rest] = [find(id), others(id)]
                if (stop !== undefined) rearrange([...rest.slice(0, toIndex), stop, ...rest.slice(toIndex)])
            },
            reverse: () => {
                rearrange([...get().fields].reverse())
                set({ activeId: undefined })
            },
            complete: async () => {
                set({ fields: markRequired(withoutBlankStops(get().fields)), activeId: undefined })
                if (get().fields.some(isBlank)) return undefined
                await Promise.all(get().fields.map(({ id }) => lookUp(id)))
                const fields = markRepeated(get().fields)
                set({
                    fields,
                    activeId: fields.find(({ problem }) => problem === 'ambiguous' || problem === 'abroad')?.id,
                })
                return fields.some(({ problem }) => problem !== undefined) ? undefined : pointsOf(fields)
            },
            keep: () => set({ keptContent: contentOf(get().fields) }),
            takeOver: (next) => {
                if (haveSamePlaces(next, pointsOf(get().fields) ?? [])) return
                const fields = next.map((point) => fieldAt(newId(), point))
                set({ fields, activeId: undefined, keptContent: contentOf(fields) })
            },
            forgetFailures: () => set({ fields: withoutRequestFailures(get().fields) }),
        }
    })
}
