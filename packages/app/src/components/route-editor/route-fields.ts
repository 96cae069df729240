import {
    findRepeatedPoint,
    MAX_POINT_LABEL_LENGTH,
    type Place,
    positionKey,
    type RoutePoint,
} from '@motorway-traffic/shared'

import { RequestFailure } from '../../api/request-failure'
import type { LocationProblem } from '../../lib/location'

import { fullName } from './best-match'

export type ChosenPlace = Omit<RoutePoint, 'order'> & { detail?: string }

type FieldProblem =
    | 'required'
    | 'tooShort'
    | 'tooLong'
    | 'noMatch'
    | 'ambiguous'
    | 'abroad'
    | 'repeated'
    | LocationProblem
    | RequestFailure

export interface RouteField {
    id: string
    text: string
    /** Gone as soon as the text is edited, so that a point never outlives its name. */
    place?: ChosenPlace
    locating?: boolean
    problem?: FieldProblem
    /** The place outside the map that the text names. */
    abroadName?: string
}

export const fieldAt = (id: string, place: ChosenPlace): RouteField => ({ id, text: place.label, place })

export const placeFrom = (place: Place): ChosenPlace => {
    const label = fullName(place)
    return { ...place, label, detail: label.endsWith(place.detail) ? undefined : place.detail }
}

export const isBlank = ({ text, locating }: RouteField): boolean => text.trim() === '' && locating !== true

export const isStopAt = (index: number, count: number): boolean => index > 0 && index < count - 1

export const withoutBlankStops = (fields: readonly RouteField[]): RouteField[] =>
    fields.filter((field, index) => !(isBlank(field) && isStopAt(index, fields.length)))

/** The start or the destination, if it is still to be filled in. */
export const nextBlankField = (fields: readonly RouteField[], id: string): RouteField | undefined =>
    withoutBlankStops(fields).find((field) => field.id !== id && isBlank(field))

export const neighboursOf = (fields: readonly RouteField[], id: string): ChosenPlace[] => {
    const index = fields.findIndex((field) => field.id === id)
    return [fields[index - 1], fields[index + 1]].flatMap((field) => field?.place ?? [])
}

export const withoutRequestFailures = (fields: readonly RouteField[]): RouteField[] =>
    fields.map((field) => (field.problem instanceof RequestFailure ? { ...field, problem: undefined } : field))

export const isSearchProblem = (problem: FieldProblem | undefined): boolean =>
    problem === 'noMatch' || problem instanceof RequestFailure

/** Undefined while a field has no place. */
export const pointsOf = (fields: readonly RouteField[]): RoutePoint[] | undefined => {
    const points = fields.flatMap(({ place, locating }, order) => {
        if (place === undefined || locating === true) return []
        const { label, lat, lon, placeId } = place
        return { label: label.slice(0, MAX_POINT_LABEL_LENGTH), lat, lon, placeId, order }
    })
    return points.length === fields.length ? points : undefined
}

export const markRequired = (fields: readonly RouteField[]): RouteField[] =>
    fields.map((field) => (isBlank(field) ? { ...field, problem: 'required' } : field))

export const markRepeated = (fields: readonly RouteField[]): RouteField[] => {
    const repeated = findRepeatedPoint(pointsOf(fields) ?? [])
    return fields.map((field, index) => (index === repeated ? { ...field, problem: 'repeated' } : field))
}

/** These two depend on a field's position and neighbours, so they end when the route changes. */
export const withoutPositionProblems = (fields: readonly RouteField[]): RouteField[] =>
    fields.map((field) =>
        field.problem === 'repeated' || field.problem === 'required' ? { ...field, problem: undefined } : field
    )

/** Equal for fields that hold the same input. */
export const contentOf = (fields: readonly RouteField[]): string =>
    JSON.stringify(withoutBlankStops(fields).map(({ text, place }) => [text.trim(), place?.placeId]))

export const haveSamePlaces = (first: readonly RoutePoint[], second: readonly RoutePoint[]): boolean => {
    const [one, other] = [first, second].map((points) =>
        points.map((point) => [point.placeId, positionKey(point)]).join()
    )
    return one === other
}
