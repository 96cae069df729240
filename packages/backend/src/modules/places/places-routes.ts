import { type DataSource, placeQuerySchema, type PlacesAnswer } from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { answerStamp } from '../../common/answer-stamp.ts'
import type { Clock } from '../../common/clock.ts'
import { validated } from '../../common/validated.ts'
import type { PlaceIndex } from '../../sources/map/places/place-index.ts'

interface PlacesParts {
    places: PlaceIndex
    source: DataSource
    clock: Clock
}

export const placesRoutes = ({ places, source, clock }: PlacesParts): Hono =>
    new Hono().get('/places', validated('query', placeQuerySchema), (context) => {
        const items = places.search(context.req.valid('query').q)
        return context.json({ ...answerStamp(source, clock()), items } satisfies PlacesAnswer)
    })
