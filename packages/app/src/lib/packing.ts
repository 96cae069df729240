import { DecodeUTF8, Deflate, Inflate, strFromU8, strToU8 } from 'fflate'
import { z } from 'zod'

import { createPause, type Pause } from './pause'

// A phone's engine has no JIT, and takes a tenth of a second or more over a long answer. So all of this goes in pieces.
const TEXT_PIECE = 8192
const PACKED_PIECE = 2048
const ITEMS_A_PIECE = 10

const inPieces = async (
    length: number,
    size: number,
    pause: Pause,
    take: (from: number, to: number) => void
): Promise<void> => {
    for (let from = 0; from < length; from += size) {
        take(from, from + size)
        await pause()
    }
}

/** JSON, deflated, in base64. An answer repeats itself, and packs to about a fifth. */
export const pack = async (value: unknown): Promise<string> => {
    const bytes = strToU8(JSON.stringify(value))
    let packed = ''
    const deflate = new Deflate({ level: 1 }, (piece) => (packed += strFromU8(piece, true)))
    await inPieces(bytes.length, TEXT_PIECE, createPause(), (from, to) => {
        deflate.push(bytes.subarray(from, to), to >= bytes.length)
        // Left to itself, it gathers 64 KB and packs them at one go.
        if (to < bytes.length) deflate.flush()
    })
    return btoa(packed)
}

const parseInPieces = async (schema: z.core.$ZodType, value: unknown, pause: Pause): Promise<unknown> => {
    if (schema instanceof z.ZodArray && Array.isArray(value)) {
        const items: unknown[] = []
        await inPieces(value.length, ITEMS_A_PIECE, pause, (from, to) =>
            items.push(...schema.parse(value.slice(from, to)))
        )
        return items
    }
    if (!(schema instanceof z.ZodObject) || typeof value !== 'object' || value === null) return z.parse(schema, value)
    const fields: Record<string, unknown> = {}
    for (const [name, field] of Object.entries<z.core.$ZodType>(schema.shape)) {
        fields[name] = await parseInPieces(field, (value as Record<string, unknown>)[name], pause)
    }
    return fields
}

/** Rejects if the text is damaged or of another shape. */
export const unpack = async <Value>(packed: string, schema: z.ZodType<Value>): Promise<Value> => {
    const [bytes, pause] = [atob(packed), createPause()]
    let text = ''
    const decode = new DecodeUTF8((piece) => (text += piece))
    const inflate = new Inflate((piece, isLast) => decode.push(piece, isLast))
    await inPieces(bytes.length, PACKED_PIECE, pause, (from, to) => {
        inflate.push(strToU8(bytes.slice(from, to), true), to >= bytes.length)
    })
    return (await parseInPieces(schema, JSON.parse(text), pause)) as Value
}
