/** How many of something each client holds. A client that holds none is forgotten. */
export class Tally {
    total = 0
    private readonly counts = new Map<string, number>()

    of(key: string): number {
        return this.counts.get(key) ?? 0
    }

    add(key: string, change: number): void {
        const count = this.of(key) + change
        this.total += change
        if (count === 0) this.counts.delete(key)
        else this.counts.set(key, count)
    }
}
