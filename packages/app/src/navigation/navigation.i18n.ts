import { bilingual } from '../lib/strings'

export const navigationStrings = bilingual(
    { routeCheck: 'Route check', motorways: 'Motorways', services: 'Services', more: 'More' },
    { routeCheck: 'Routencheck', motorways: 'Autobahnen', services: 'Rasten', more: 'Mehr' }
)
