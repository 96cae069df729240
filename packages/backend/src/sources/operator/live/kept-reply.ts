import { MINUTE_MS } from '@motorway-traffic/shared'

import type { Clock } from '../../../common/clock.ts'
import { digestOf } from '../../../common/digest.ts'

import type { OperatorClient } from './operator-client.ts'
import type { SavedCopies, Stamp } from './saved-copies.ts'

const MAX_CLOCK_STEP_BACK_MS = 15 * MINUTE_MS

export interface ReplySource {
    /** In the log and on disk. */
    name: string
    /** From the operator's base address. */
    path: string
    /** Throws if the reply is of no use. */
    take: (body: unknown, arrivedMs: number) => void
}

/** The last good reply from one address. */
export class KeptReply {
    stamp: Stamp | null = null
    /** A reply counts from the moment it is taken, however long its copy needs to reach the disk. */
    saving: Promise<void> | undefined
    private restoring: Promise<void> | undefined

    constructor(
        private readonly source: ReplySource,
        private readonly uses: { client: OperatorClient; copies: SavedCopies | null; clock: Clock }
    ) {}

    /** Takes the copy from before a restart, once. */
    restore(): Promise<void> {
        this.restoring ??= this.takeCopy().catch(() => undefined)
        return this.restoring
    }

    /** Throws, and keeps what it has, unless the operator gives a good reply. */
    async refresh(): Promise<void> {
        await this.restore()
        const { client, copies, clock } = this.uses
        const { name, path, take } = this.source
        const known = this.stamp
        const reply = await client.ask(path, known?.etag ?? null)
        const answeredMs = clock()
        const digest = reply === null ? known?.digest : digestOf(reply.text)

        if (known !== null && digest === known.digest) {
            this.stamp = { ...known, etag: reply?.etag ?? known.etag, answeredMs }
            this.saving = copies?.write(name, this.stamp)
        } else if (reply !== null && digest !== undefined) {
            take(JSON.parse(reply.text), answeredMs)
            this.stamp = { digest, etag: reply.etag, arrivedMs: answeredMs, answeredMs }
            this.saving = copies?.write(name, this.stamp, reply.text)
        }
    }

    private async takeCopy(): Promise<void> {
        const copy = (await this.uses.copies?.read(this.source.name)) ?? null
        // A copy from well ahead of the clock would pass for fresh however old it is.
        if (copy === null || copy.stamp.answeredMs > this.uses.clock() + MAX_CLOCK_STEP_BACK_MS) return
        this.source.take(JSON.parse(copy.text), copy.stamp.arrivedMs)
        this.stamp = copy.stamp
    }
}
