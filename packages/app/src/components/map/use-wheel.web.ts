import { useEffect, useEffectEvent } from 'react'

import type { UseWheel } from './use-wheel'

const WHEEL_PIXELS_A_LEVEL = 200

export const useWheel: UseWheel = (view, onZoom) => {
    const zoom = useEffectEvent(onZoom)
    useEffect(() => {
        const element = view.current as unknown as HTMLElement
        const onWheel = (event: WheelEvent): void => {
            event.preventDefault()
            const { left, top } = element.getBoundingClientRect()
            zoom(-event.deltaY / WHEEL_PIXELS_A_LEVEL, { x: event.clientX - left, y: event.clientY - top })
        }
        element.addEventListener('wheel', onWheel, { passive: false })
        return () => element.removeEventListener('wheel', onWheel)
    }, [view])
}
