import Database from 'libsql'

import { type Entry, FIELD_BREAK, unpackEntry } from './entry.ts'
import { createVocabulary, type Vocabulary } from './vocabulary.ts'

const HITS_PER_EXPRESSION = 20
const HITS = `SELECT rowid FROM (SELECT rowid FROM search(?) ORDER BY rowid LIMIT ${HITS_PER_EXPRESSION})`
const NO_HITS = '""'

export interface IndexReader {
    vocabulary: Vocabulary
    /** The most important entries for each of up to three FTS5 expressions. */
    find: (expressions: string[]) => Entry[]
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
    const selectHouses = selectText('SELECT packed FROM houses WHERE id = ?')
    return {
        vocabulary: createVocabulary(selectText('SELECT terms FROM vocabulary')()),
        find: ([first, second = NO_HITS, third = NO_HITS]) => {
            const rows = first === undefined ? '' : selectRows(first, second, third)
            return rows === '' ? [] : [...new Set(rows.split('\n'))].map(unpackEntry)
        },
        housesOf: ({ id }) => selectHouses(id),
        close: () => void db.close(),
    }
}
