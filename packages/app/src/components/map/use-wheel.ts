import type { RefObject } from 'react'
import type { View } from 'react-native'

import type { Xy } from './camera'

export type UseWheel = (view: RefObject<View | null>, onZoom: (levels: number, anchor: Xy) => void) => void

/** A phone has no wheel. */
export const useWheel: UseWheel = () => undefined
