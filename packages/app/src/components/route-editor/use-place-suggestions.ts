import { useEffect, useRef, useState } from 'react'

import { type FoundPlaces, searchPlaces } from '../../api/places'
import type { RequestFailure } from '../../api/request-failure'
import { useConnection } from '../../stores/connection'

const TYPING_PAUSE_MS = 120
const NOTHING: FoundPlaces = { items: [] }

interface Outcome {
    turn: number
    query: string
    found: FoundPlaces
    failure?: RequestFailure
}

interface Suggestions {
    /** Those for earlier letters stay until newer ones arrive. */
    found: FoundPlaces
    failure: RequestFailure | undefined
    searching: boolean
    retry: () => void
}

export const usePlaceSuggestions = (query: string): Suggestions => {
    const [outcome, setOutcome] = useState<Outcome>()
    const [attempt, setAttempt] = useState(0)
    const turns = useRef(0)
    const offline = useConnection((connection) => connection.offline)

    useEffect(() => {
        turns.current += 1
        const turn = turns.current
        const show = (found: FoundPlaces, failure?: RequestFailure): void => {
            // While the user types on, an earlier answer is worth showing only if it has something to offer.
            if (turn !== turns.current && found.items.length === 0) return
            setOutcome((shown) => (shown !== undefined && shown.turn > turn ? shown : { turn, query, found, failure }))
        }
        const search = (): void =>
            void searchPlaces(query).then(show, (failure: RequestFailure) => show(NOTHING, failure))
        const timer = setTimeout(search, TYPING_PAUSE_MS)
        return () => clearTimeout(timer)
    }, [query, attempt, offline])

    return {
        found: outcome?.found ?? NOTHING,
        failure: outcome?.failure,
        searching: outcome?.query !== query,
        retry: () => {
            setOutcome(undefined)
            setAttempt(attempt + 1)
        },
    }
}
