import { type Vehicle, type VehicleKind, vehicleSchema } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatNumber } from '../../lib/format'

export const FIGURES = ['topSpeedKmh', 'widthM', 'weightT'] as const
export type Figure = (typeof FIGURES)[number]
export type FigureTexts = Partial<Record<Figure, string>>

const UNITS: Record<Figure, RegExp> = { topSpeedKmh: /km\/?h$/i, widthM: /m$/i, weightT: /t$/i }
const DECIMAL = /^\d*[.,]?\d+$|^\d+[.,]$/

export const textsOf = (vehicle: Vehicle | null): FigureTexts =>
    Object.fromEntries(
        FIGURES.map((figure) => [figure, vehicle?.[figure] === undefined ? '' : formatNumber(vehicle[figure])])
    )

const readFigure = (figure: Figure, text: string): number => {
    const digits = text.replace(UNITS[figure], '').trim()
    return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN
}

/** The vehicle, and a message for each figure that it had to leave out. An empty field means the usual figure. */
export const readVehicle = (kind: VehicleKind, texts: FigureTexts): { vehicle: Vehicle; errors: FigureTexts } => {
    const vehicle: Vehicle = { kind }
    const errors: FigureTexts = {}
    for (const figure of FIGURES) {
        const text = texts[figure]?.trim() ?? ''
        if (text === '') continue
        const schema = vehicleSchema.shape[figure].unwrap()
        const { success, data } = schema.safeParse(readFigure(figure, text))
        const range = { min: formatNumber(schema.minValue ?? 0), max: formatNumber(schema.maxValue ?? 0) }
        if (success) vehicle[figure] = data
        else errors[figure] = t('vehicle:outOfRange', range)
    }
    return { vehicle, errors }
}
