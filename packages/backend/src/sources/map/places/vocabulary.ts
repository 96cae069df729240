import { countWhile } from '@motorway-traffic/shared'

const TERM_END = ' '
const FIRST_LETTER = 'a'
/** Branches this large are few, slow to search and passed by every word, so they keep their children. */
const LARGE_BRANCH = 200

/** The terms from `start` up to `end`, which share their first `depth` letters. */
interface Branch {
    start: number
    end: number
    depth: number
    children?: Map<number, Branch>
}

export interface Vocabulary {
    has: (term: string) => boolean
    hasPrefix: (prefix: string) => boolean
    /** Null if there are more than `most`. */
    completions: (prefix: string, most: number) => string[] | null
    /** The terms and beginnings of terms that are one wrong, missing, surplus or swapped letter away, commonest first. */
    corrections: (word: string, trustedLetters?: number) => { text: string; isTerm: boolean }[]
}

const sizeOf = ({ start, end }: Branch): number => end - start

/**
 * Walks the sorted terms, each ending in a space, as if they were a trie. They stay one text, since a million small
 * strings would slow the garbage collector.
 */
export const createVocabulary = (terms: string): Vocabulary => {
    const offsetList = [0]
    for (let at = terms.indexOf(TERM_END); at !== -1; at = terms.indexOf(TERM_END, at + 1)) offsetList.push(at + 1)
    const offsets = new Int32Array(offsetList)
    const root: Branch = { start: 0, end: offsets.length - 1, depth: 0 }

    const codeAt = (index: number, depth: number): number => terms.charCodeAt((offsets[index] ?? 0) + depth)
    const firstFrom = (code: number, start: number, { end, depth }: Branch): number =>
        start + countWhile(end - start, (offset) => codeAt(start + offset, depth) < code)
    const findChild = (parent: Branch, code: number): Branch => {
        const start = firstFrom(code, parent.start, parent)
        return { start, end: firstFrom(code + 1, start, parent), depth: parent.depth + 1 }
    }
    const child = (parent: Branch, code: number): Branch => {
        const known = parent.children?.get(code)
        if (known !== undefined) return known
        const found = findChild(parent, code)
        if (sizeOf(parent) >= LARGE_BRANCH && sizeOf(found) > 0) (parent.children ??= new Map()).set(code, found)
        return found
    }
    const descend = (from: Branch, text: string): Branch => {
        let branch = from
        let at = 0
        for (; at < text.length && sizeOf(branch) > 1; at++) branch = child(branch, text.charCodeAt(at))
        if (at === text.length) return branch
        const { start, end, depth } = branch
        const goesOn = start < end && terms.startsWith(text.slice(at), (offsets[start] ?? 0) + depth)
        return { start, end: goesOn ? end : start, depth: from.depth + text.length }
    }
    const isTerm = (branch: Branch): boolean => sizeOf(descend(branch, TERM_END)) > 0

    const corrections: Vocabulary['corrections'] = (word, trustedLetters = 0) => {
        const found = new Map<string, Branch>()
        const consider = (from: Branch, rest: string): void => {
            const branch = descend(from, rest)
            const offset = offsets[branch.start] ?? 0
            if (sizeOf(branch) > 0) found.set(terms.slice(offset, offset + branch.depth), branch)
        }
        let head = descend(root, word.slice(0, trustedLetters))
        for (let at = trustedLetters; at <= word.length && sizeOf(head) > 0; head = descend(head, word.charAt(at++))) {
            const [rest, tail] = [word.slice(at), word.slice(at + 1)]
            consider(head, tail)
            consider(head, tail.charAt(0) + word.charAt(at) + tail.slice(1))
            for (let start = firstFrom(FIRST_LETTER.charCodeAt(0), head.start, head); start < head.end;) {
                const branch = child(head, codeAt(start, at))
                consider(branch, tail)
                consider(branch, rest)
                start = Math.max(branch.end, start + 1)
            }
        }
        found.delete(word)
        return [...found]
            .sort(([, a], [, b]) => sizeOf(b) - sizeOf(a))
            .map(([text, branch]) => ({ text, isTerm: isTerm(branch) }))
    }

    return {
        has: (term) => isTerm(descend(root, term)),
        hasPrefix: (prefix) => sizeOf(descend(root, prefix)) > 0,
        completions: (prefix, most) => {
            const { start, end } = descend(root, prefix)
            return end - start > most ? null : terms.slice(offsets[start], offsets[end]).split(TERM_END).slice(0, -1)
        },
        corrections,
    }
}
