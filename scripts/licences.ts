import { writeFileSync } from 'node:fs'

import { licenceList, LICENCES_FILE } from './lib/licence-list.ts'

writeFileSync(LICENCES_FILE, await licenceList())
