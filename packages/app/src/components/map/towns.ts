import type { MapPoint } from './map-scene'

// prettier-ignore
const POSITIONS: Record<string, [lat: number, lon: number]> = {
    Berlin: [52.52, 13.4], Hamburg: [53.55, 9.99], München: [48.14, 11.58], Köln: [50.94, 6.96],
    Frankfurt: [50.11, 8.68], Stuttgart: [48.78, 9.18], Leipzig: [51.34, 12.37], Hannover: [52.37, 9.74],
    Nürnberg: [49.45, 11.08], Bremen: [53.08, 8.8], Dortmund: [51.51, 7.47], Dresden: [51.05, 13.74],
    Düsseldorf: [51.23, 6.78], Essen: [51.46, 7.01], Kassel: [51.31, 9.49], Münster: [51.96, 7.63],
    Erfurt: [50.98, 11.03], Magdeburg: [52.13, 11.63], Rostock: [54.09, 12.13], Kiel: [54.32, 10.14],
    Freiburg: [48, 7.85], Saarbrücken: [49.23, 7], Mannheim: [49.49, 8.47], Karlsruhe: [49.01, 8.4],
    Bielefeld: [52.02, 8.53], Duisburg: [51.43, 6.76], Bochum: [51.48, 7.22], Wuppertal: [51.26, 7.15],
    Bonn: [50.74, 7.1], Augsburg: [48.37, 10.9], Wiesbaden: [50.08, 8.24], Aachen: [50.78, 6.08],
    Braunschweig: [52.27, 10.52], Chemnitz: [50.83, 12.92], Halle: [51.48, 11.97], Lübeck: [53.87, 10.69],
    Osnabrück: [52.28, 8.05], Würzburg: [49.79, 9.93], Regensburg: [49.02, 12.1], Ulm: [48.4, 9.99],
    Koblenz: [50.36, 7.59], Trier: [49.76, 6.64], Göttingen: [51.53, 9.94], Oldenburg: [53.14, 8.21],
    Mainz: [50, 8.27], Mönchengladbach: [51.19, 6.44], Krefeld: [51.33, 6.56], Hagen: [51.36, 7.47],
    Hamm: [51.68, 7.82], Potsdam: [52.4, 13.06], Leverkusen: [51.03, 6.99], Darmstadt: [49.87, 8.65],
    Heidelberg: [49.41, 8.69], Paderborn: [51.72, 8.75], Ingolstadt: [48.76, 11.43], Heilbronn: [49.14, 9.22],
    Pforzheim: [48.89, 8.7], Wolfsburg: [52.42, 10.79], Bremerhaven: [53.55, 8.58], Siegen: [50.87, 8.02],
    Jena: [50.93, 11.59], Kaiserslautern: [49.44, 7.77], Cottbus: [51.76, 14.33], Schwerin: [53.63, 11.41],
    Flensburg: [54.78, 9.44], Hildesheim: [52.15, 9.95], Gera: [50.88, 12.08], Gießen: [50.58, 8.68],
    Fulda: [50.55, 9.68], Bamberg: [49.89, 10.89], Bayreuth: [49.95, 11.58], Passau: [48.57, 13.46],
    Rosenheim: [47.86, 12.12], Kempten: [47.73, 10.32], Konstanz: [47.66, 9.18], Offenburg: [48.47, 7.94],
    Landshut: [48.54, 12.15], Aschaffenburg: [49.98, 9.15], Schweinfurt: [50.05, 10.23], Hof: [50.31, 11.92],
    Weiden: [49.68, 12.16], Ansbach: [49.3, 10.57], Aalen: [48.84, 10.09], Memmingen: [47.99, 10.18],
    Villingen: [48.06, 8.46], Lörrach: [47.61, 7.66], Limburg: [50.39, 8.06], Eisenach: [50.98, 10.32],
    Suhl: [50.61, 10.69], Nordhausen: [51.5, 10.79], Dessau: [51.83, 12.24], Görlitz: [51.15, 14.99],
    Brandenburg: [52.41, 12.55], Neuruppin: [52.92, 12.8], Neubrandenburg: [53.56, 13.26],
    'Frankfurt (Oder)': [52.34, 14.55], Prenzlau: [53.32, 13.86], Stralsund: [54.31, 13.09], Wismar: [53.89, 11.46],
    Wittstock: [53.16, 12.49], Neumünster: [54.07, 9.98], Heide: [54.2, 9.09], Lüneburg: [53.25, 10.41],
    Soltau: [52.99, 9.84], Rotenburg: [53.11, 9.4], Cloppenburg: [52.85, 8.04], Emden: [53.37, 7.21],
    Lingen: [52.52, 7.32], Minden: [52.29, 8.92], Wesel: [51.66, 6.62], Remscheid: [51.18, 7.19],
    Recklinghausen: [51.61, 7.2], Lüdenscheid: [51.22, 7.63], Soest: [51.57, 8.11], Unna: [51.54, 7.69],
    Euskirchen: [50.66, 6.79], Wittlich: [49.99, 6.89], 'Bad Hersfeld': [50.87, 9.71], Vechta: [52.73, 8.29],
}

/** Bearings for the drawn map, which has no roads. Where names collide, the earlier one is shown. */
export const TOWNS: readonly MapPoint[] = Object.entries(POSITIONS).map(([label, [lat, lon]]) => ({ label, lat, lon }))
