import AsyncStorage from '@react-native-async-storage/async-storage'

const multiSet = jest.mocked(AsyncStorage.multiSet)
const multiGet = jest.mocked(AsyncStorage.multiGet)
const [write, read] = [multiSet.getMockImplementation()!, multiGet.getMockImplementation()!]

export const storedUnder = async (prefix: string) =>
    Object.fromEntries((await read(await AsyncStorage.getAllKeys())).filter(([key]) => key.startsWith(prefix)))

export const storage = {
    /** No write fits until a key with this prefix has been removed. */
    fillUntilRemoved: (prefix: string) =>
        multiSet.mockImplementation(async (pairs) => {
            if (Object.keys(await storedUnder(prefix)).length > 0) throw new Error('database or disk is full')
            return write(pairs)
        }),
    failWrites: () => multiSet.mockRejectedValue(new Error('database or disk is full')),
    failReads: () => multiGet.mockRejectedValue(new Error('disk I/O error')),
    mend: () => {
        multiSet.mockImplementation(write)
        multiGet.mockImplementation(read)
    },
}

afterEach(() => void storage.mend())
