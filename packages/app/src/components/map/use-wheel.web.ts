import { useEffect, useEffectEvent } from 'react'

import type { UseWheel } from './use-wheel'

const WHEEL_PIXELS_A_LEVEL = 200
const PAUSE_MS = 120

export const useWheel: UseWheel = (view, onZoom, onEnd) => {
    const zoom = useEffectEvent(onZoom)
    const end = useEffectEvent(onEnd)
    useEffect(() => {
        let pause: ReturnType<typeof setTimeout> | undefined
        const element = view.current as unknown as HTMLElement
        const onWheel = (event: WheelEvent): void => {
            event.preventDefault()
            const { left, top } = element.getBoundingClientRect()
            zoom(-event.deltaY / WHEEL_PIXELS_A_LEVEL, { x: event.clientX - left, y: event.clientY - top })
            clearTimeout(pause)
            pause = setTimeout(() => end(), PAUSE_MS)
        }
        element.addEventListener('wheel', onWheel, { passive: false })
        return () => {
            clearTimeout(pause)
            element.removeEventListener('wheel', onWheel)
        }
    }, [view])
}
