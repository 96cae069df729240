import { SECOND_MS } from '@motorway-traffic/shared'
import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { create } from 'zustand'

import { tickBackendClock } from '../lib/backend-clock'

const TICK_MS = 30 * SECOND_MS

interface Connection {
    offline: boolean
    inBackground: boolean
}

export const useConnection = create<Connection>(() => ({ offline: false, inBackground: false }))

/** Follows the network, the foreground and the time until the returned function is called. */
export const watchDevice = (): (() => void) => {
    // Left to itself, NetInfo polls a server of Google's on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
        useConnection.setState({ offline: isConnected === false })
    )
    const appState = AppState.addEventListener('change', (state) => {
        tickBackendClock()
        // iOS tells an app in the background of no change of network.
        if (state === 'active') void NetInfo.refresh()
        useConnection.setState({ inBackground: state === 'background' })
    })
    const timer = setInterval(tickBackendClock, TICK_MS)
    return () => {
        stopNetInfo()
        appState.remove()
        clearInterval(timer)
    }
}
