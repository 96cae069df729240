import { SECOND_MS } from '@motorway-traffic/shared'
import { useEffect, useState } from 'react'

import { backendNow } from '../lib/backend-clock'

const TICK_MS = 30 * SECOND_MS

export const useNow = (): number => {
    const [now, setNow] = useState(backendNow)
    useEffect(() => {
        const timer = setInterval(() => setNow(backendNow()), TICK_MS)
        return () => clearInterval(timer)
    }, [])
    return now
}
