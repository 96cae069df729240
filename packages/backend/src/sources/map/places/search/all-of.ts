type Clause = readonly string[]

const anyOf = (phrases: Clause): string => `(${phrases.join(' OR ')})`

const implies = (narrow: Clause, wide: Clause): boolean => narrow.every((phrase) => wide.includes(phrase))

/**
 * The FTS5 expression that needs a phrase from each clause. FTS5 opens and walks a phrase's rows wherever it stands,
 * so a clause that another implies is left out, and phrases that satisfy every clause are named only once.
 */
export const allOf = (clauses: readonly Clause[]): string => {
    const needed = clauses
        .toSorted((first, second) => first.length - second.length)
        .filter((clause, index, all) => !all.slice(0, index).some((shorter) => implies(shorter, clause)))
    const [shortest = []] = needed
    if (needed.length === 1) return anyOf(shortest)
    const shared = shortest.filter((phrase) => needed.every((clause) => clause.includes(phrase)))
    const rest = needed.map((clause) => anyOf(clause.filter((phrase) => !shared.includes(phrase))))
    return anyOf([...shared, `(${rest.join(' AND ')})`])
}
