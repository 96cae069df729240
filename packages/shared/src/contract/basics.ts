import { z } from 'zod'

export const instantSchema = z.iso.datetime({ offset: true })

export const latLonSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
export type LatLon = z.infer<typeof latLonSchema>

export const dataSourceSchema = z.enum(['live', 'recorded', 'sample'])
export type DataSource = z.infer<typeof dataSourceSchema>

/** What every successful answer carries. The app judges times by `now`, not by the phone's clock. */
export const answerSchema = z.object({ source: dataSourceSchema, now: instantSchema })
export type Answer = z.infer<typeof answerSchema>
