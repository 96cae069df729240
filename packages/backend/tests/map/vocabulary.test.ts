import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createVocabulary } from '../../src/sources/map/places/vocabulary.ts'

const LETTERS = [...'abcd']
const word = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 2, maxLength: 5 })

const oneEditFrom = (text: string) =>
    [...`${text} `].flatMap((_, at) => {
        const [head, here, tail] = [text.slice(0, at), text.charAt(at), text.slice(at + 1)]
        const swapped = head + tail.charAt(0) + here + tail.slice(1)
        return [
            head + tail,
            swapped,
            ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + here + tail]),
        ]
    })

test('it agrees with looking through every term', () => {
    const property = fc.property(fc.uniqueArray(word, { maxLength: 60, size: 'max' }), word, (terms, typed) => {
        const vocabulary = createVocabulary(
            terms
                .sort()
                .map((term) => `${term} `)
                .join('')
        )
        const begunBy = (prefix: string) => terms.filter((term) => term.startsWith(prefix))
        const expected = [...new Set(oneEditFrom(typed))].filter((text) => text !== typed && begunBy(text).length > 0)

        expect(vocabulary.has(typed)).toBe(terms.includes(typed))
        expect(vocabulary.completions(typed, 2)).toEqual(begunBy(typed).length > 2 ? null : begunBy(typed))
        expect(new Set(vocabulary.corrections(typed))).toEqual(
            new Set(expected.map((text) => ({ text, isTerm: terms.includes(text) })))
        )
    })
    fc.assert(property, { seed: 1, numRuns: 300 })
})
