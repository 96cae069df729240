import type { Report } from '@motorway-traffic/shared'
import { z } from 'zod'

import { withoutPlaceholders } from './clean-text.ts'

const text = z.string().catch('')
const label = text.transform((value) => withoutPlaceholders(value.trim()))
const textOrNumber = z.union([z.string(), z.number().transform(String)]).catch('')

const description = z
    .union([z.array(z.unknown()), z.string().transform((line) => [line])])
    .catch([])
    .transform((lines) =>
        lines.flatMap((line) => {
            if (typeof line !== 'string') return []
            const cleaned = withoutPlaceholders(line)
            return cleaned === '' && line !== '' ? [] : [cleaned]
        })
    )

/** A field of the wrong shape counts as missing, so that one odd field never costs the item. */
export const rawItemSchema = z.object({
    identifier: textOrNumber,
    display_type: text,
    title: label,
    subtitle: label,
    description,
    coordinate: z.unknown().optional(),
    geometry: z.unknown().optional(),
    extent: text,
    startTimestamp: text,
    impact: z.object({ symbols: z.array(text) }).catch({ symbols: [] }),
    delayTimeValue: textOrNumber,
    averageSpeed: textOrNumber,
    abnormalTrafficType: text,
    lorryParkingFeatureIcons: z.array(z.object({ description: label }).catch({ description: '' })).catch([]),
})
export type RawItem = z.infer<typeof rawItemSchema>

/** What items of every type have. */
export type Located = Pick<Report, 'id' | 'roadId' | 'lat' | 'lon'>
