/**
 * What people put after a town's name, with the first digits of the postcodes there. A state goes by the last word of
 * its name, and a zone on a border is on both sides.
 */
const REGION_TABLE = `
bayern 63 8 90-97; oberbayern 80-86; niederbayern 84 93 94; oberpfalz 92 93 95; franken 63 74 90-92 95-97;
schwaben 7 86-89; allgau 87 88; wurttemberg 68 69 7 88 89 97; hessen 34-36 372 55 60-65 68 69; saarland 66;
pfalz 51 53-57 65-67 76; nrw 32 33 344 37 4 50-53 57-59; westfalen 32 33 344 37 44-49 57-59; westf 32 33 344 37 44-49 57-59;
niedersachsen 21 26-31 343 37 38 48 49; holstein 21-25; mecklenburg 17-19 23; vorpommern 17-19 23;
brandenburg 01 03 04 14-17 19; sachsen 01 02 04 079 08 09; anhalt 06 29 38 39; thuringen 04 06 07 36 37 96 98 99;
aller 27 29 38; bodensee 78 88; breisgau 79; donau 78 85 86 88 89 93 94; eifel 52-54 56; elbe 01 04 06 19 21 22 25 29 39;
ems 26 33 48 49; erzgebirge 01 08 09; harz 06 37 38 99; havel 14 16 39; hunsruck 54-56; inn 83 84 94; isar 82-85 94;
lahn 35 56 57 65; lausitz 01-03; lech 86 87; leine 30 31 37; main 60 63 65 95-97; mosel 54 56; neckar 68-74 78;
niederrhein 41 46 47; nordsee 25-27; odenwald 64 69 74; oder 15 16; ostsee 17 18 23 24; rhon 36 97 98;
rhein 40 41 46 47 50 51 53 55 56 64 65 67 68 76-79; ruhr 44-47 58 59; saale 06 07 39 95 97; saar 54 66;
sauerland 57-59; schwarzwald 72 75-79; sieg 53 57; spessart 36 63 97; spree 02 03 1; taunus 61 65; vogtland 07 08;
weser 26-28 31 32 34 37; westerwald 35 56 57 65`

const ZONES = new Map(
    REGION_TABLE.split(';').map((row) => {
        const [name = '', ...zones] = row.trim().split(' ')
        return [name, zones.map((zone) => zone.split('-'))]
    })
)

export const REGION_NAMES: readonly string[] = [
    ...ZONES.keys(),
    ...['baden wurttemberg', 'mecklenburg vorpommern', 'nordrhein westfalen'],
    ...['rheinland pfalz', 'sachsen anhalt', 'schleswig holstein'],
]

export const isRegion = (word: string): boolean => ZONES.has(word)

/** A map names no regions, so a place is put in one by its postcode. */
export const liesInRegion = (postcode: string, region: string): boolean =>
    (ZONES.get(region) ?? []).some(([from = '', to = from]) => postcode >= from && postcode.slice(0, to.length) <= to)
