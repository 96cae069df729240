import { drawMap } from './invented-map.ts'

const address = (street: string, number: string, postcode?: string, city?: string) => ({
    'addr:street': street,
    'addr:housenumber': number,
    ...(postcode && { 'addr:postcode': postcode }),
    ...(city && { 'addr:city': city }),
})

/** Invented places, tagged the way that a real extract tags them. */
export const saveTaggedRegion = (file: string) => {
    const { node, way, road, outline, multipolygon, save } = drawMap()

    const names = { name: 'Mühlbrück am Fluß', 'name:en': 'Millbridge', old_name: 'Kaiserfurt;Altfurt' }
    node([50, 8], { place: 'city', ...names, population: '412.000' })
    node([50.001, 8.001], { place: 'suburb', name: 'Altstadt' })
    node([50.06, 8], { place: 'suburb', name: 'Norderfeld' })
    node([50, 8.14], { place: 'town', name: 'Sankt Orlen', population: '9000', postal_code: '61500' })
    node([50.3, 8], { place: 'town', name: 'Neuwinkel', population: '20000' })
    node([49.5, 8], { place: 'town', name: 'Neuwinkel', population: '6000' })
    node([50.5, 8.5], { place: 'town', name: 'Löhnau', population: '30000' })
    node([50.5, 7.5], { place: 'town', name: 'Lohnau', population: '20000' })
    node([50.7, 8], { place: 'town', name: 'Bad Quellheim vor der Höhe', population: '50000' })
    node([50.705, 8], { place: 'municipality', name: 'Bad Quellheim', population: '50000' })
    node([50.9, 8], { place: 'town', name: 'Ilmfurt', population: '90000' })
    node([50.9, 8.01], { place: 'town', name: 'Neu-Ilmfurt', population: '60000' })
    node([50.52, 8.5], { place: 'village', name: 'Kreuz' })
    node([50.53, 8.5], { place: 'hamlet', name: 'Adler' })

    for (const lon of [8.05, 8.056]) node([50.03, lon], { highway: 'motorway_junction', name: 'Orlener Kreuz' })
    for (const lat of [50.04, 50.046]) node([lat, 8.05], { highway: 'motorway_junction', name: 'Erlengrund', ref: '7' })
    node([50.01, 8.12], { highway: 'motorway_junction', name: 'Sankt Orlen / Haindorf', ref: '8' })
    node([50.2, 8.05], { highway: 'motorway_junction', name: 'Autobahndreieck Haindorf', ref: '9' })
    node([50.1, 8.05], { highway: 'motorway_junction', name: 'Fuchsbau Ost' })
    outline([50.103, 8.051], 0.001, { highway: 'services', name: 'Fuchsbau Ost' })
    node([50.15, 8.05], { highway: 'rest_area', name: 'Parkplatz Dachsloch' })

    node([50, 7.7], { place: 'town', name: 'Kirchweiler', population: '9000' })
    node([50, 6.5], { place: 'town', name: 'Kirchweiler', population: '8000', postal_code: '61700' })

    // Towns that share their name with a place abroad, or with a region.
    node([49, 7], { place: 'town', name: 'Graz', population: '5000' })
    node([49, 7], { 'addr:postcode': '66001', 'addr:city': 'Graz an der Blies' })
    road([49.001, 7], { name: 'Uferweg' })
    node([49, 8.5], { place: 'town', name: 'Thün', population: '3000' })
    node([49, 9], { place: 'town', name: 'Bern', population: '40000' })
    node([48.5, 8], { place: 'town', name: 'Baden-Baden', population: '50000' })
    node([48.5, 9], { place: 'town', name: 'Brandenburg am See', population: '50000' })
    for (const spot of [
        [48.501, 9],
        [50.006, 8],
    ])
        road(spot, { name: 'Lindenallee' })

    road([50.002, 8], { name: 'Erlenbacher Straße', old_name: 'Poststraße' })
    road([50.002, 8.004], { name: 'Erlenbacher Straße' })
    outline([50.0025, 7.999], 0.0001, { building: 'yes', ...address('Erlenbacher Straße', '12', '61001', names.name) })
    node([50.0025, 8.001], address('Erlenbacher Str.', '12 A', '61001'))
    node([50.0025, 8.003], address('Erlenbacher Straße', '20-24', '61001', 'Mühlbrück'))
    multipolygon([50.0025, 8.006], 0.0001, { building: 'yes', ...address('Erlenbacher Straße', '90', '61002') })
    road([50.003, 8.002], { name: 'Straße des 3. Mai' })
    node([50.0032, 8.002], address('Straße des 3. Mai', '7'))

    road([50.004, 8], { name: 'Kirchstraße' })
    road([50.061, 8], { name: 'Kirchstraße' })
    node([50.0612, 8], address('Kirchstraße', '5', '61009', names.name))
    road([50.001, 8.14], { name: 'Kirchstraße' })
    road([50.3, 8.001], { name: 'Kirchstraße' })
    road([49.5, 8.001], { name: 'Kirchstraße' })

    // Close to Sankt Orlen, but its neighbours' addresses put it in the city.
    road([50, 8.125], { name: 'Grenzweg' })
    node([50.001, 8.125], address('Am Wall', '1', '61020', names.name))

    // A town that has addresses but no node.
    for (const number of [1, 2, 3, 4]) node([51 + number / 1e4, 9], address('Talweg', `${number}`, '37001', 'Fernau'))

    outline([49.995, 8], 0.001, { railway: 'station', name: 'Mühlbrück Hauptbahnhof' })
    node([50.002, 8.141], { railway: 'halt', name: 'St. Orlen' })
    multipolygon([49.9, 8.1], 0.02, { aeroway: 'aerodrome', name: 'Mühlbrück Airport', iata: 'MBK' })
    outline([49.91, 8.11], 0.001, { aeroway: 'terminal' })
    outline([50.32, 8.03], 0.004, { aeroway: 'aerodrome', name: 'Flugplatz Neuwinkel' })

    road([50.005, 8], { highway: 'footway', name: 'Trampelpfad' })
    node([50.02, 8], { place: 'neighbourhood', name: 'Zwei\tZeilen\n"Eck"' })
    way([1, 2, 3], { highway: 'residential', name: 'Abgeschnittene Straße' })
    return save(file)
}
