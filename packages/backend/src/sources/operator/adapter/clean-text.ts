// The operator's own templates leak these where a value is missing.
const LEAKED_WORD = /\b(?:undefined|null)\b/g
const LEAKED_ZERO = /(?<=^|\| |-> |Richtung )0(?=$| \|| Richtung|, )|(?<=^|\s)0(?= ->)/g
const LEFTOVER = /^(?:[|>\s-]*|Richtung|[^:]*:)$/

/** Longer lines are prose. Patterns that backtrack are kept away from them. */
const MAX_FORMAL_LINE_LENGTH = 400

export const isFormalLine = (line: string): boolean => line.length <= MAX_FORMAL_LINE_LENGTH

const squeezeSpaces = (text: string): string => text.replace(/\s+/g, ' ').trim()

/** The text as it came, or without its leaked placeholders; empty if they were all that it said. */
export const withoutPlaceholders = (text: string): string => {
    const cleaned = text.replace(LEAKED_WORD, '').replace(LEAKED_ZERO, '')
    if (cleaned === text) return text
    const rest = cleaned
        .split('|')
        .map(squeezeSpaces)
        .filter((part) => !LEFTOVER.test(part))
    return rest.join(' | ')
}

export const toSingleLines = (description: readonly string[]): string[] =>
    description.flatMap((line) => line.split('\n')).map(squeezeSpaces)

/** The groups of the first line that matches, or none. */
export const firstMatch = (lines: readonly string[], pattern: RegExp): (string | undefined)[] => {
    const line = lines.find((candidate) => isFormalLine(candidate) && pattern.test(candidate))
    return line === undefined ? [] : (pattern.exec(line)?.slice(1) ?? [])
}

export const toPositiveNumber = (text: string | undefined): number | null => {
    const value = Number(text?.replace(',', '.'))
    return Number.isFinite(value) && value > 0 ? value : null
}
