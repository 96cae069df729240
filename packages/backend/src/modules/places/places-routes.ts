import { createRoute } from '@hono/zod-openapi'
import { type DataSource, placeQuerySchema, type PlacesAnswer, placesAnswerSchema } from '@motorway-traffic/shared'

import { answerStamp } from '../../common/answer-stamp.ts'
import { answers, type Api, createApi } from '../../common/api.ts'
import type { Clock } from '../../common/clock.ts'
import type { PlaceIndex } from '../../sources/map/places/place-index.ts'

interface PlacesParts {
    places: PlaceIndex
    source: DataSource
    clock: Clock
}

export const placesRoutes = ({ places, source, clock }: PlacesParts): Api =>
    createApi().openapi(
        createRoute({
            method: 'get',
            path: '/places',
            summary: 'Suggestions for a place that is being typed',
            request: { query: placeQuerySchema },
            responses: answers(placesAnswerSchema),
        }),
        (context) => {
            const suggestions = places.suggest(context.req.valid('query').q)
            return context.json({ ...answerStamp(source, clock()), ...suggestions } satisfies PlacesAnswer)
        }
    )
