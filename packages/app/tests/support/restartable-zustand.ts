import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StateCreator, StoreApi } from 'zustand'

const actual = jest.requireActual<typeof import('zustand')>('zustand')

const stores: (StoreApi<unknown> & { persist?: { rehydrate: () => Promise<void> | void } })[] = []

const createTracked = (creator: StateCreator<unknown>) => {
    const store = actual.create(creator)
    stores.push(store)
    return store
}

export const zustand = {
    ...actual,
    create: (creator?: StateCreator<unknown>) => (creator === undefined ? createTracked : createTracked(creator)),
}

const pendingWrites = () => new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve))

/** Every store forgets what it held in memory and reads the storage again. */
export const restartStores = async () => {
    await pendingWrites()
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
    stores.forEach((store) => store.setState(store.getInitialState(), true))
    await pendingWrites()
    await AsyncStorage.clear()
    await AsyncStorage.multiSet(stored as [string, string][])
    await Promise.all(stores.map((store) => store.persist?.rehydrate()))
}
