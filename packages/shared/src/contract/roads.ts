import { z } from 'zod'

import { answerSchema } from './basics.ts'

export const roadSchema = z.object({ id: z.string(), displayName: z.string() })
export type Road = z.infer<typeof roadSchema>

export const roadsAnswerSchema = answerSchema.extend({ items: z.array(roadSchema) })
export type RoadsAnswer = z.infer<typeof roadsAnswerSchema>

export const roadQuerySchema = z.object({ roadId: z.string().trim().min(1).max(20).describe('A7, a7 or A 7.') })
