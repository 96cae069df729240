import type { Lane } from '@motorway-traffic/shared'
import { t } from 'i18next'

type LaneWord = Exclude<Lane, 'edge'> | 'closedShoulder' | 'openShoulder'

const wordAt = (lanes: readonly Lane[], index: number): LaneWord | undefined => {
    const [lane, isLast] = [lanes[index], index === lanes.length - 1]
    // The median at the side of the drawing tells a driver nothing.
    if (lane === 'edge' || (lane === 'barrier' && (index === 0 || isLast))) return undefined
    if (!isLast || lanes[index - 1] !== 'edge') return lane
    if (lane === 'open') return 'openShoulder'
    return lane === 'closed' ? 'closedShoulder' : lane
}

/** "2 lanes closed, 1 lane open, hard shoulder" */
export const lanesText = (lanes: readonly Lane[]): string => {
    const runs: { word: LaneWord; count: number }[] = []
    for (const word of lanes.flatMap((_, index) => wordAt(lanes, index) ?? [])) {
        const last = runs.at(-1)
        if (last?.word === word) last.count++
        else runs.push({ word, count: 1 })
    }
    return runs.map(({ word, count }) => t(`reports:lanes.${word}`, { count })).join(', ')
}
