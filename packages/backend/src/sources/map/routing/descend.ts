import type { PbfReader } from 'pbf'

/** Calls `read` with the reader at the field that `path` leads to. */
export const descend = (reader: PbfReader, path: readonly number[], read: () => void, depth = 0): void => {
    if (depth === path.length) return read()
    reader.readMessage((tag) => tag === path[depth] && descend(reader, path, read, depth + 1), null)
}
