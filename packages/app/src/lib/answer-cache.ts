import { sum } from '@motorway-traffic/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { z } from 'zod'

import { pack, unpack } from './packing'
import { createQueue } from './queue'
import { CACHE_PREFIX, keysUnder, removeKeys } from './storage'

// Android cannot read a value over 2 MB back, and gives the whole storage 6 MB.
const MAX_ANSWER_BYTES = 1_000_000
const MAX_TOTAL_BYTES = 3_000_000
const MAX_ANSWERS = 100

const PREFIX = `${CACHE_PREFIX}answer:1:`

interface Slot {
    key: string
    sequence: number
    bytes: number
    name: string
}

// Order and size are part of each key, so there is no index that could be lost or disagree with the values.
const toSlot = (key: string): Slot => {
    const [sequence, bytes, ...name] = key.slice(PREFIX.length).split(':')
    return { key, sequence: Number(sequence), bytes: Number(bytes), name: name.join(':') }
}

const newestFirst = async (): Promise<Slot[]> =>
    (await keysUnder(PREFIX)).map(toSlot).sort((first, second) => second.sequence - first.sequence)

const surplus = (mostWantedFirst: readonly Slot[], incomingBytes: number): Slot[] =>
    mostWantedFirst.filter((_, index) => {
        const bytesUpToHere = sum(mostWantedFirst.slice(0, index + 1).map(({ bytes }) => bytes))
        return index + 1 >= MAX_ANSWERS || bytesUpToHere + incomingBytes > MAX_TOTAL_BYTES
    })

const inTurn = createQueue()

const readPacked = async (name: string): Promise<string | null> => {
    const slot = (await newestFirst()).find((candidate) => candidate.name === name)
    return slot === undefined ? null : AsyncStorage.getItem(slot.key)
}

/** Undefined if there is none, or it is damaged or cannot be read. */
export const readCachedAnswer = <Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> =>
    inTurn(() => readPacked(name))
        .then((packed) => (packed === null ? undefined : unpack(packed, schema)))
        .catch(() => undefined)

const writePacked = async (name: string, packed: string, favoured: ReadonlySet<string>): Promise<void> => {
    const bytes = packed.length
    if (bytes > MAX_ANSWER_BYTES) return
    const slots = await newestFirst()
    const others = slots
        .filter((slot) => slot.name !== name)
        .sort((first, second) => Number(favoured.has(second.name)) - Number(favoured.has(first.name)))
    await removeKeys(surplus(others, bytes).map(({ key }) => key))
    await AsyncStorage.setItem(`${PREFIX}${(slots[0]?.sequence ?? 0) + 1}:${bytes}:${name}`, packed)
    await removeKeys(slots.filter((slot) => slot.name === name).map(({ key }) => key))
}

// Packing is slow and nobody waits for it, so reading does not queue behind it.
const inTurnToPack = createQueue()

/** Never rejects. The oldest answers make room for it, and the `favoured` names last of all. */
export const cacheAnswer = (name: string, answer: unknown, favoured: ReadonlySet<string>): Promise<void> =>
    inTurnToPack(async () => {
        const packed = await pack(answer)
        await inTurn(() => writePacked(name, packed, favoured))
    }).catch(() => undefined)

export const dropCachedAnswers = (namePrefix: string): Promise<void> =>
    inTurnToPack(async () => {
        const slots = await newestFirst()
        await removeKeys(slots.filter(({ name }) => name.startsWith(namePrefix)).map(({ key }) => key))
    }).catch(() => undefined)
