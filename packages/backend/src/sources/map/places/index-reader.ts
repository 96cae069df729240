import { countWhile } from '@motorway-traffic/shared'
import Database from 'libsql'

import { type Entry, type EntrySummary, FIELD_BREAK, unpackEntry, unpackSummary } from './entry.ts'
import { createVocabulary, type Vocabulary } from './vocabulary.ts'

const HITS_PER_EXPRESSION = 20
const HITS = `SELECT rowid FROM (SELECT rowid FROM search(?) ORDER BY rowid LIMIT ${HITS_PER_EXPRESSION})`
const RANK_MARGIN = 0.01
const NO_HITS = '""'

export interface IndexReader {
    vocabulary: Vocabulary
    /** The most important entries for each of up to three FTS5 expressions. */
    find: (expressions: string[]) => Entry[]
    /** Every entry of this importance or more. */
    atLeast: (importance: number) => EntrySummary[]
    housesOf: (entry: Entry) => string
    close: () => void
}

export const openIndexReader = (placesFile: string): IndexReader => {
    const db = new Database(placesFile)
    // The file never changes, so one open transaction saves each query from locking and checking it.
    db.exec('PRAGMA query_only = ON; PRAGMA cache_size = -16000; BEGIN')
    // Each answer is one text, since the driver is slow to hand over many rows.
    const selectText = (sql: string): ((...values: (string | number)[]) => string) => {
        const statement = db.prepare(sql).raw()
        return (...values) => (statement.get(values) as [string | null] | undefined)?.[0] ?? ''
    }
    const selectRows = selectText(
        `SELECT group_concat(id || '${FIELD_BREAK}' || row, '\n')
        FROM (${HITS} UNION ALL ${HITS} UNION ALL ${HITS}) AS hits CROSS JOIN entries ON id = hits.rowid`
    )
    const selectRange = selectText(`SELECT group_concat(row, '\n') FROM entries WHERE id BETWEEN ? AND ?`)
    const entryCount = Number(selectText('SELECT max(id) FROM entries')())
    const selectHouses = selectText('SELECT packed FROM houses WHERE id = ?')
    return {
        vocabulary: createVocabulary(selectText('SELECT terms FROM vocabulary')()),
        find: ([first, second = NO_HITS, third = NO_HITS]) => {
            const rows = first === undefined ? '' : selectRows(first, second, third)
            return rows === '' ? [] : [...new Set(rows.split('\n'))].map(unpackEntry)
        },
        atLeast: (importance) => {
            // Ids ascend as importance falls, but only to within a rank of the import's sorting.
            const isWanted = (at: number): boolean =>
                unpackSummary(selectRange(at + 1, at + 1)).importance > importance - RANK_MARGIN
            const rows = selectRange(1, countWhile(entryCount, isWanted))
            return rows
                .split('\n')
                .map(unpackSummary)
                .filter((entry) => entry.importance >= importance)
        },
        housesOf: ({ id }) => selectHouses(id),
        close: () => void db.close(),
    }
}
