import type { WriteFileOptions } from 'node:fs'
import { rename, rm, writeFile } from 'node:fs/promises'

/** The file appears whole or not at all. With `flush`, that holds through a power cut too. */
export const writeWhole = async (file: string, content: string, options?: WriteFileOptions): Promise<void> => {
    const draft = `${file}.${process.pid}`
    try {
        await writeFile(draft, content, options)
        await rename(draft, file)
    } catch (error) {
        await rm(draft, { force: true })
        throw error
    }
}
