import { routeCheckAnswerSchema } from '@motorway-traffic/shared'

import { CITIES } from '../../src/sources/stand-in/map/place-table.ts'
import type { TestBackend } from '../support/index.ts'

export const pointOf = (city: string) => {
    const [, lat, lon] = CITIES.find(([name]) => name === city)!
    return { lat, lon }
}

export const checkTrip = async (backend: TestBackend, from: string, to: string, options = {}) => {
    const { body } = await backend.post('/route-check', { points: [from, to].map(pointOf), ...options })
    return routeCheckAnswerSchema.parse(body)
}
