import { z } from 'zod'

const wholeNumber = (max: number, error: string): z.ZodType<number, string> =>
    z.string().trim().regex(/^\d+$/, { error }).transform(Number).pipe(z.number().max(max, { error }))

const text = z.string().min(1, { error: 'is empty' })
const instant = z
    .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
        error: 'is not a date and time with a zone, such as 2026-06-13T19:46:00+02:00',
    })
    .transform(Date.parse)

const DEFAULTS = { host: '127.0.0.1', port: 8787, 'rate-limit': 1200 }

/** Each flag's rule and its entry in the help. `title` names its value, and a switch has none. */
export const flagsSchema = z.object({
    map: text.optional().meta({
        title: 'FILE|URL',
        description: 'An .osm.pbf to import, unless that same file already is. A map on disk is served meanwhile.',
    }),
    feed: text.optional().meta({
        title: 'URL|DIR',
        description: "The operator's base address, or a folder of recorded replies. Needs a map. Default: live.",
    }),
    sample: z
        .stringbool({ error: 'is neither true nor false' })
        .default(false)
        .meta({ description: 'Run on sample data, even where a map has been imported.' }),
    now: instant.optional().meta({ title: 'ISO', description: 'Start the clock at this instant, for recordings.' }),
    'data-dir': text.optional().meta({
        title: 'DIR',
        description: "Holds the map, the last good feed and the feedback. Default: the user's data folder.",
    }),
    host: text
        .default(DEFAULTS.host)
        .meta({ title: 'ADDRESS', description: `0.0.0.0 lets other machines in. Default: ${DEFAULTS.host}.` }),
    port: wholeNumber(65_535, 'is not a port from 0 to 65535')
        .default(DEFAULTS.port)
        .meta({ title: 'N', description: `0 takes any free port. Default: ${DEFAULTS.port}.` }),
    'rate-limit': wholeNumber(Number.MAX_SAFE_INTEGER, 'is not a whole number from 0 up')
        .default(DEFAULTS['rate-limit'])
        .meta({
            title: 'N',
            description: `Requests a minute for each client; 0 turns it off. Default: ${DEFAULTS['rate-limit']}.`,
        }),
    'trust-proxy': text.optional().meta({
        title: 'LIST',
        description: 'Proxies whose X-Forwarded-For names the client, such as loopback,10.0.0.0/8. Default: none.',
    }),
    'tls-cert': text.optional().meta({ title: 'FILE', description: 'Serve https with this PEM certificate chain.' }),
    'tls-key': text.optional().meta({ title: 'FILE', description: "The certificate's PEM private key." }),
    'web-dir': text.optional().meta({ title: 'DIR', description: 'A web build to serve in place of the bundled one.' }),
})
export type Flags = z.infer<typeof flagsSchema>

export const FLAGS = Object.entries(flagsSchema.shape).map(([name, schema]) => ({
    name,
    variable: `MOTORWAY_${name.toUpperCase().replaceAll('-', '_')}`,
    value: schema.meta()?.title,
    description: schema.meta()?.description,
}))
