import type { Xy } from '@motorway-traffic/shared'
import type { RefObject } from 'react'
import type { View } from 'react-native'

export type UseWheel = (
    view: RefObject<View | null>,
    onZoom: (levels: number, anchor: Xy) => void,
    onEnd: () => void
) => void

/** A phone has no wheel. */
export const useWheel: UseWheel = () => undefined
