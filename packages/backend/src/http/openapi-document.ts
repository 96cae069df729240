import * as contract from '@motorway-traffic/shared'
import { z } from 'zod'

import { description, license, name, version } from '../../../../package.json'
import type { Api } from '../common/api.ts'

/** `reportSchema` becomes the component `Report`. */
const nameTheContract = (): void => {
    for (const [key, schema] of Object.entries(contract)) {
        if (!(schema instanceof z.ZodType) || key.endsWith('QuerySchema')) continue
        const id = key.charAt(0).toUpperCase() + key.slice(1).replace(/Schema$/, '')
        z.globalRegistry.add(schema, { ...schema.meta(), id })
    }
}

export const openApiDocument = (api: Api): object => {
    nameTheContract()
    const info = { title: name, version, description, license: { name: license, identifier: license } }
    return api.getOpenAPI31Document({ openapi: '3.1.0', info }, { sortComponents: 'alphabetically' })
}
