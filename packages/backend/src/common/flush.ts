import { open } from 'node:fs/promises'

/** Waits until a file's content, or a folder's list of names, would survive a power cut. */
export const flush = async (path: string): Promise<void> => {
    const handle = await open(path)
    await handle.sync().finally(() => handle.close())
}
