import AsyncStorage from '@react-native-async-storage/async-storage'
import type { z } from 'zod'

import { pack, unpack } from './packing'

/** Undefined if it is missing, damaged or cannot be read. */
export const readPacked = <Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> =>
    AsyncStorage.getItem(key)
        .then((packed) => (packed === null ? undefined : unpack(packed, schema)))
        .catch(() => undefined)

export const writePacked = async (key: string, value: unknown): Promise<void> =>
    AsyncStorage.setItem(key, await pack(value))
