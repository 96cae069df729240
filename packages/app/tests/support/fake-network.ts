let state = { isConnected: true }
const listeners = new Set<(next: typeof state) => void>()

/** Airplane mode, for NetInfo and for `fetch` alike. */
export const network = {
    isOnline: () => state.isConnected,
    /** As iOS does while the app is in the background. */
    setOnlineUnannounced: (isConnected: boolean) => void (state = { isConnected }),
    setOnline: (isConnected: boolean) => {
        state = { isConnected }
        listeners.forEach((listener) => listener(state))
    },
}

export const netInfo = {
    configure: jest.fn(),
    fetch: async () => state,
    refresh: async () => network.setOnline(state.isConnected),
    addEventListener: (listener: (next: typeof state) => void) => {
        listener(state)
        listeners.add(listener)
        return () => void listeners.delete(listener)
    },
}
