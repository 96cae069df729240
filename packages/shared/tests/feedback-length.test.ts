import { expect, test } from 'vitest'

import { feedbackRequestSchema } from '../src/index.ts'

const faultOf = (message) =>
    feedbackRequestSchema.safeParse({ category: 'bug', message, appVersion: '1', osName: 'ios' }).error?.issues[0].code

test.each(['x', '🚗', '🇩🇪', '👩🏽‍🔧', 'u\u0308'])('%s counts as one character of feedback', (character) => {
    const faults = [9, 10, 2000, 2001].map((count) => faultOf(` ${character.repeat(count)}\n`))
    expect(faults).toEqual(['too_small', undefined, undefined, 'too_big'])
})
