import { isOnOurWay } from '@motorway-traffic/shared'

import type { TestBackend } from '../support/index.ts'

export const pointsOf = (backend: TestBackend, names: string[]) =>
    Promise.all(
        names.map(async (name) => {
            const [{ lat, lon }] = (await backend.get(`/places?q=${encodeURIComponent(name)}`)).body.items
            return { lat, lon }
        })
    )

export const checkPoints = async (backend: TestBackend, points, options = {}) =>
    (await backend.post('/route-check', { points, ...options })).body

export const checkBetween = async (backend: TestBackend, names: string[], options = {}) =>
    checkPoints(backend, await pointsOf(backend, names), options)

export const entryFor = (answer, id) => answer.items.find(({ item }) => item.id === id)

export const idsOnOurWay = (answer) => answer.items.filter(isOnOurWay).map(({ item }) => item.id)
