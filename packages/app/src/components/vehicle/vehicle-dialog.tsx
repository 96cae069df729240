import { type Vehicle, vehicleKindSchema, withDefaults } from '@motorway-traffic/shared'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmButtons } from '../ui/confirm-buttons'
import { Dialog } from '../ui/dialog'
import { Text } from '../ui/primitives'
import { SegmentedControl } from '../ui/segmented-control'
import { TextField } from '../ui/text-field'

import { FIGURES, type FigureTexts, readVehicle, textsOf } from './vehicle-form'

interface VehicleDialogProps {
    vehicle: Vehicle | null
    onSave: (vehicle: Vehicle) => void
    onClose: () => void
}

export const VehicleDialog = ({ vehicle, onSave, onClose }: VehicleDialogProps): ReactElement => {
    const { t } = useTranslation('vehicle')
    const [kind, setKind] = useState(vehicle?.kind ?? 'car')
    // For each kind, so that a truck's 40 t never become a car's.
    const [typed, setTyped] = useState<Record<string, FigureTexts>>({ [kind]: textsOf(vehicle) })
    const [wasRefused, setRefused] = useState(false)
    const texts = typed[kind] ?? {}
    const usual = textsOf(withDefaults({ kind }))
    const read = readVehicle(kind, texts)
    const save = (): void => (Object.keys(read.errors).length === 0 ? onSave(read.vehicle) : setRefused(true))
    return (
        <Dialog
            title={t('title')}
            onClose={onClose}
            actions={<ConfirmButtons label={t('save')} onConfirm={save} onCancel={onClose} />}
        >
            <SegmentedControl
                label={t('title')}
                options={vehicleKindSchema.options.map((value) => ({ value, label: t(`kind.${value}`) }))}
                value={kind}
                onChange={setKind}
            />
            {FIGURES.map((figure) => (
                <TextField
                    key={figure}
                    label={t(`figure.${figure}`)}
                    inputMode="decimal"
                    placeholder={usual[figure] === '' ? t('optional') : usual[figure]}
                    value={texts[figure] ?? ''}
                    error={wasRefused ? read.errors[figure] : undefined}
                    onChangeText={(text) => setTyped({ ...typed, [kind]: { ...texts, [figure]: text } })}
                    onSubmitEditing={save}
                />
            ))}
            {kind === 'truck' && <Text variant="detail">{t('truckRules')}</Text>}
            <Text variant="detail">{t('notChecked')}</Text>
        </Dialog>
    )
}
