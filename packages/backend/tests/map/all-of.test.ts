import fc from 'fast-check'
import Database from 'libsql'
import { expect, test } from 'vitest'

import { allOf } from '../../src/sources/map/places/search/all-of.ts'

const TERMS = [...'abcde']
const ROWS = Array.from({ length: 2 ** TERMS.length }, (_, bits) => TERMS.filter((_, at) => (bits >> at) & 1))

test('the shortened expression finds the rows that hold a term of every clause', () => {
    const db = new Database(':memory:')
    db.exec('CREATE VIRTUAL TABLE search USING fts5 (terms)')
    for (const row of ROWS) db.prepare('INSERT INTO search VALUES (?)').run(row.join(' '))
    const select = db.prepare('SELECT terms FROM search(?) ORDER BY rowid').raw()

    const clauses = fc.array(fc.shuffledSubarray(TERMS, { minLength: 1 }), { minLength: 1, maxLength: 4 })
    const property = fc.property(clauses, (all) => {
        const expected = ROWS.filter((row) => all.every((clause) => clause.some((term) => row.includes(term))))
        expect(select.all(allOf(all)).flat()).toEqual(expected.map((row) => row.join(' ')))
    })
    fc.assert(property, { seed: 1, numRuns: 500 })
})
