import AsyncStorage from '@react-native-async-storage/async-storage'
import type { z } from 'zod'

import { parseJson } from './parse-json'

/** Whatever is stored under this can be fetched again, and gives way to what the user made. */
export const CACHE_PREFIX = 'cache:'

export const keysUnder = async (prefix: string): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))

export const removeKeys = async (keys: readonly string[]): Promise<void> => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}

const writeMakingRoom = async (key: string, text: string): Promise<void> => {
    try {
        await AsyncStorage.setItem(key, text)
    } catch (error) {
        if (key.startsWith(CACHE_PREFIX)) throw error
        await removeKeys(await keysUnder(CACHE_PREFIX))
        await AsyncStorage.setItem(key, text)
    }
}

interface StoredRecord<Value> {
    /** Undefined if it is missing or damaged. Rejects if the storage cannot be read. */
    read: () => Promise<Value | undefined>
    write: (value: Value) => Promise<void>
    remove: () => Promise<void>
}

/** The key carries the format's version, so no release reads or overwrites a format that it does not know. */
export const storedRecord = <Value>(key: string, schema: z.ZodType<Value>): StoredRecord<Value> => ({
    read: async () => {
        const text = await AsyncStorage.getItem(key)
        return text === null ? undefined : parseJson(text, schema)
    },
    write: (value) => writeMakingRoom(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
})

/** Those of the records that can be understood. */
export const readRecords = async <Value>(keys: readonly string[], schema: z.ZodType<Value>): Promise<Value[]> => {
    const pairs = keys.length === 0 ? [] : await AsyncStorage.multiGet(keys)
    return pairs.flatMap(([, text]) => parseJson(text ?? '', schema) ?? [])
}
