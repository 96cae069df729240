import type { StateCreator, StoreApi } from 'zustand'

const actual = jest.requireActual<typeof import('zustand')>('zustand')

const stores: StoreApi<unknown>[] = []

export const zustand = {
    ...actual,
    create: (creator: StateCreator<unknown>) => {
        const store = actual.create(creator)
        stores.push(store)
        return store
    },
}

const pendingWrites = () => new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve))

/** Every store forgets what it held in memory. */
export const restartStores = async () => {
    await pendingWrites()

    stores.forEach((store) => store.setState(store.getInitialState(), true))
}
