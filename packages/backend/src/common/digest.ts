import { createHash } from 'node:crypto'

/** Stored files are named by it, so it must stay as it is. */
export const digestOf = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 32)
