import { useEffect, useState } from 'react'

import { backendAddress } from '../api/backend-address'
import { restoreBackendClock } from '../lib/backend-clock'
import { watchDevice } from '../stores/connection'
import { restoreRoutes } from '../stores/saved-routes'
import { restoreSettings } from '../stores/settings'

/** For the root of the app. True once what the device holds has been read, or has failed to be. */
export const useDeviceState = (): boolean => {
    const [restored, setRestored] = useState(false)
    useEffect(() => {
        const reads = [restoreBackendClock(backendAddress()), restoreSettings(), restoreRoutes()]
        void Promise.all(reads).then(() => setRestored(true))
        return watchDevice()
    }, [])
    return restored
}
