import { sum } from '@motorway-traffic/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate'
import type { z } from 'zod'

import { parseJson } from './parse-json'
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

// A long route's answer is over a megabyte of text that repeats itself, and packs to about a fifth.
const pack = (text: string): string => btoa(strFromU8(deflateSync(strToU8(text), { level: 1 }), true))
const unpack = (packed: string): string => strFromU8(inflateSync(strToU8(atob(packed), true)))

const inTurn = createQueue()

/** Undefined if there is none, or it is damaged or cannot be read. */
export const readCachedAnswer = <Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> =>
    inTurn(async () => {
        const slot = (await newestFirst()).find((candidate) => candidate.name === name)
        const packed = slot === undefined ? null : await AsyncStorage.getItem(slot.key)
        return packed === null ? undefined : parseJson(unpack(packed), schema)
    }).catch(() => undefined)

/** Never rejects. The oldest answers make room for it, and the `favoured` names last of all. */
export const cacheAnswer = (name: string, answer: unknown, favoured: ReadonlySet<string>): Promise<void> =>
    inTurn(async () => {
        const slots = await newestFirst()
        const packed = pack(JSON.stringify(answer))
        const bytes = packed.length
        if (bytes > MAX_ANSWER_BYTES) return

        const others = slots
            .filter((slot) => slot.name !== name)
            .sort((first, second) => Number(favoured.has(second.name)) - Number(favoured.has(first.name)))
        await removeKeys(surplus(others, bytes).map(({ key }) => key))
        await AsyncStorage.setItem(`${PREFIX}${(slots[0]?.sequence ?? 0) + 1}:${bytes}:${name}`, packed)
        await removeKeys(slots.filter((slot) => slot.name === name).map(({ key }) => key))
    }).catch(() => undefined)

export const dropCachedAnswers = (namePrefix: string): Promise<void> =>
    inTurn(async () => {
        const slots = await newestFirst()
        await removeKeys(slots.filter(({ name }) => name.startsWith(namePrefix)).map(({ key }) => key))
    }).catch(() => undefined)
