import { open } from 'node:fs/promises'

import { MINUTE_MS } from '@motorway-traffic/shared'

const POLL_MS = 10 * MINUTE_MS

/**
 * Valhalla's threads never let go of an archive, so deleting one frees no disk while the server runs: gigabytes with
 * each import. Returns what to call once nothing uses these tiles. They are then emptied when their last name is gone.
 */
export const holdTiles = (tilesFile: string): (() => void) => {
    // A server that may only read the map frees the space when it stops.
    const opening = open(tilesFile, 'r+').catch(() => null)
    const emptyIfDeleted = async (): Promise<boolean> => {
        const file = await opening
        if (file === null) return true
        if ((await file.stat()).nlink > 0) return false
        await file.truncate().finally(() => file.close())
        return true
    }
    const keepLooking = (): void => {
        const look = async (): Promise<void> => {
            if (!(await emptyIfDeleted().catch(() => true))) keepLooking()
        }
        setTimeout(() => void look(), POLL_MS).unref()
    }
    return keepLooking
}
