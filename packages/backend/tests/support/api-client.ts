import { setTimeout } from 'node:timers/promises'

import type { StandInSwitches } from '@motorway-traffic/shared'

export const apiClient = (url: string) => {
    const request = async (path: string, init?: RequestInit) => {
        const response = await fetch(url + path, init)
        return { status: response.status, headers: response.headers, body: await response.json() }
    }
    const sender = (method: string) => (path: string, body: unknown) =>
        request(path, { method, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) })

    return {
        url,
        get: (path: string) => request(path),
        post: sender('POST'),
        put: sender('PUT'),
        request,
        /** Replaces all switches, so `{}` resets the stand-in. */
        setSwitches: async (switches: Partial<StandInSwitches>) => {
            const { status, body } = await sender('PUT')('/stand-in', switches)
            if (status !== 200) throw new Error(`The stand-in refused the switches: ${JSON.stringify(body)}`)
        },
        untilFeedLoaded: async () => {
            while (!(await request('/health')).body.feedLoaded) await setTimeout(25)
        },
    }
}
