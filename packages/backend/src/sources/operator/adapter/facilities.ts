import { KNOWN_FACILITIES, type KnownFacility } from '@motorway-traffic/shared'

/** One label can name two facilities: "Tankstelle mit Raststätte". */
const LABEL_OF_FACILITY: Record<KnownFacility, RegExp> = {
    fuel: /^Tankstelle/,
    restaurant: /^(?:Tankstelle mit )?Raststätte|^Restaurant/,
    kiosk: /^Kiosk/,
    shop: /^Shop|^Einkaufsmöglichkeit/,
    toilets: /^Toilette|^WC\b/,
    'accessible-toilets': /^Barrierefreie Toilette/,
    shower: /^Dusche/,
    hotel: /^[MH]otel/,
    picnic: /^Picknick/,
    playground: /^Spielplatz/,
    'fresh-water': /^Frischwasser/,
    'first-aid': /^Erste-Hilfe/,
    defibrillator: /^Defibrillator/,
    doctor: /^Docstop/i,
    police: /^Polizei/,
    'toll-terminal': /^Mautterminal/,
    shelter: /^Wetterschutz/,
    'dog-run': /^(?:Eingezäunter )?Hundeauslauf/,
    fitness: /^Fitnessgerät/,
    'info-board': /^(?:Digitale )?Info-Tafel/,
    'parking-sensors': /^Telematik-Parken/,
    bins: /^Mülleimer/,
    'noise-barrier': /^Lärmschutzwand/,
    'wildlife-fence': /^Wildschutzzaun/,
}

const names = (label: string, facility: KnownFacility): boolean =>
    LABEL_OF_FACILITY[facility].test(label) && !/\b(?:nicht|geschlossen)\b/.test(label)

/** The known ones in order of importance, then the operator's own labels for the rest. */
export const toFacilities = (labels: readonly string[]): string[] => [
    ...KNOWN_FACILITIES.filter((facility) => labels.some((label) => names(label, facility))),
    ...new Set(labels.filter((label) => label !== '' && !KNOWN_FACILITIES.some((facility) => names(label, facility)))),
]
