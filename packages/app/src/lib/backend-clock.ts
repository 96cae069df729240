import type { Answer } from '@motorway-traffic/shared'

let offsetMs = 0

export const adoptBackendTime = ({ now }: Answer): void => {
    offsetMs = Date.parse(now) - Date.now()
}

/** The phone's clock may be wrong, and a recording runs at a time of its own. */
export const backendNow = (): number => Date.now() + offsetMs
