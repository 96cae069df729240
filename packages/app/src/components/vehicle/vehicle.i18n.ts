import { bilingual } from '../../lib/strings'

export const vehicleStrings = bilingual({ title: 'My vehicle' }, { title: 'Mein Fahrzeug' })
