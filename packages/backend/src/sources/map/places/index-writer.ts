import Database from 'libsql'

import type { PackedEntry } from './entry.ts'
import { AREA_MARK, LONGEST_INDEXED_PREFIX } from './terms.ts'

const PREFIX_LENGTHS = Array.from({ length: LONGEST_INDEXED_PREFIX }, (_, index) => index + 1).join(' ')

// Ids ascend as importance falls, so a search stops at its first hits and never ranks a million rows.
// Small pages let a rare term skip through a common one. No journal: a failed import discards the file.
const SCHEMA = `
    PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF;
    CREATE TABLE entries (id INTEGER PRIMARY KEY, row TEXT NOT NULL);
    CREATE TABLE houses (id INTEGER PRIMARY KEY, packed TEXT NOT NULL);
    CREATE TABLE vocabulary (terms TEXT);
    CREATE VIRTUAL TABLE search USING fts5 (
        terms, content = '', columnsize = 0, detail = none, prefix = '${PREFIX_LENGTHS}',
        tokenize = "ascii tokenchars '${AREA_MARK}'"
    );
    INSERT INTO search (search, rank)
        VALUES ('pgsz', 500), ('hashsize', 16000000), ('automerge', 0), ('crisismerge', 64);
    BEGIN`

const FINISH = `
    COMMIT;
    INSERT INTO search (search) VALUES ('optimize');
    CREATE VIRTUAL TABLE temp.terms USING fts5vocab (main, search, row);
    INSERT INTO vocabulary SELECT group_concat(term || ' ', '') FROM temp.terms`

interface IndexWriter {
    /** The most important entries must come first. */
    append: (entries: PackedEntry[]) => void
    finish: () => void
    close: () => void
}

export const createIndexWriter = (placesFile: string): IndexWriter => {
    const db = new Database(placesFile)
    db.exec(SCHEMA)
    // One statement for a whole batch: the driver's cost for each call is many times SQLite's for each row.
    const inserts = ['entries (id, row)', 'search (rowid, terms)', 'houses (id, packed)'].map((target) =>
        db.prepare(
            `INSERT INTO ${target} SELECT key + CAST(? AS INTEGER), value FROM json_each(?) WHERE value NOT NULL`
        )
    )
    let nextId = 1
    return {
        append: (entries) => {
            inserts.forEach((insert, part) => insert.run(nextId, JSON.stringify(entries.map((entry) => entry[part]))))
            nextId += entries.length
        },
        finish: () => void db.exec(FINISH),
        close: () => void db.close(),
    }
}
