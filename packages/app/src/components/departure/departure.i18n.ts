import { bilingual } from '../../lib/strings'

export const departureStrings = bilingual({ title: 'When to leave' }, { title: 'Wann losfahren?' })
