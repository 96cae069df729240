import type { Place } from '@motorway-traffic/shared'
import { useEffect, useRef, useState } from 'react'

import { searchPlaces } from '../../api/places'
import type { RequestFailure } from '../../api/request-failure'

const TYPING_PAUSE_MS = 120

interface Outcome {
    turn: number
    query: string
    places: Place[]
    failure?: RequestFailure
}

interface Suggestions {
    /** Those for earlier letters stay until newer ones arrive. */
    places: Place[]
    failure: RequestFailure | undefined
    searching: boolean
    retry: () => void
}

export const usePlaceSuggestions = (query: string): Suggestions => {
    const [outcome, setOutcome] = useState<Outcome>()
    const [attempt, setAttempt] = useState(0)
    const turns = useRef(0)

    useEffect(() => {
        turns.current += 1
        const turn = turns.current
        const show = (places: Place[], failure?: RequestFailure): void => {
            // While the user types on, an earlier answer is worth showing only if it has something to offer.
            if (turn !== turns.current && places.length === 0) return
            setOutcome((shown) => (shown !== undefined && shown.turn > turn ? shown : { turn, query, places, failure }))
        }
        const search = (): void => void searchPlaces(query).then(show, (failure: RequestFailure) => show([], failure))
        const timer = setTimeout(search, TYPING_PAUSE_MS)
        return () => clearTimeout(timer)
    }, [query, attempt])

    return {
        places: outcome?.places ?? [],
        failure: outcome?.failure,
        searching: outcome?.query !== query,
        retry: () => {
            setOutcome(undefined)
            setAttempt(attempt + 1)
        },
    }
}
