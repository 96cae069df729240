import { bilingual } from '../../lib/strings'

export const routeListStrings = bilingual({ filters: 'Filters' }, { filters: 'Filter' })
