import { digestOf } from '../../../common/digest.ts'
import type { SteadyClock } from '../../../common/steady-clock.ts'

import type { OperatorClient } from './operator-client.ts'
import type { ReplyFacts, SavedCopies } from './saved-copies.ts'

export interface ReplySource {
    /** In the log and on disk. */
    name: string
    /** From the operator's base address. */
    path: string
    /** Throws if the reply is of no use. */
    take: (body: unknown, arrivedMs: number) => void | Promise<void>
}

/** The last good reply from one address. Its times are the steady clock's. */
export class LastGoodReply {
    facts: ReplyFacts | null = null
    /** A reply counts from the moment it is taken, however long its copy needs to reach the disk. */
    saving: Promise<void> | undefined
    private restoring: Promise<void> | undefined

    constructor(
        private readonly source: ReplySource,
        private readonly uses: { client: OperatorClient; copies: SavedCopies | null; clock: SteadyClock }
    ) {}

    /** Takes the copy from before a restart, once. */
    restore(): Promise<void> {
        this.restoring ??= this.takeCopy().catch(() => undefined)
        return this.restoring
    }

    /** Gives the time that the reply spent in a cache. Throws, and keeps what it has, unless the reply is good. */
    async refresh(): Promise<number> {
        await this.restore()
        const { client, copies, clock } = this.uses
        const { name, path, take } = this.source
        const known = this.facts
        const { text, etag, ageMs } = await client.ask(path, known?.etag ?? null)
        const answeredMs = clock.now() - ageMs
        const digest = text === null ? known?.digest : digestOf(text)

        if (known !== null && digest === known.digest) {
            this.facts = { ...known, etag: etag ?? known.etag, answeredMs }
            this.saving = copies?.write(name, this.facts)
        } else if (text !== null && digest !== undefined) {
            await take(JSON.parse(text), answeredMs)
            this.facts = { digest, etag, arrivedMs: answeredMs, answeredMs }
            this.saving = copies?.write(name, this.facts, text)
        }
        return ageMs
    }

    /** Asks without keeping the reply. The body is undefined if the last good one still holds. */
    async peek(): Promise<{ body: unknown; ageMs: number }> {
        const { text, ageMs } = await this.uses.client.ask(this.source.path, this.facts?.etag ?? null)
        return { body: text === null ? undefined : JSON.parse(text), ageMs }
    }

    private async takeCopy(): Promise<void> {
        const copy = (await this.uses.copies?.read(this.source.name)) ?? null
        if (copy === null) return
        await this.source.take(JSON.parse(copy.text), copy.facts.arrivedMs)
        this.facts = copy.facts
    }
}
