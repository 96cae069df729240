import type { Vehicle } from '@motorway-traffic/shared'
import Car from 'lucide-react-native/icons/car'
import Caravan from 'lucide-react-native/icons/caravan'
import Truck from 'lucide-react-native/icons/truck'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { sizes } from '../../theme'
import { IconButton } from '../ui/icon-button'

import { VehicleDialog } from './vehicle-dialog'

const ICONS = { car: Car, trailer: Caravan, truck: Truck }

interface VehicleButtonProps {
    /** Null until the user has chosen one. */
    vehicle: Vehicle | null
    onChange: (vehicle: Vehicle) => void
}

export const VehicleButton = ({ vehicle, onChange }: VehicleButtonProps): ReactElement => {
    const { t } = useTranslation('vehicle')
    const [open, setOpen] = useState(false)
    const kind = vehicle?.kind ?? 'car'
    return (
        <>
            <IconButton
                icon={ICONS[kind]}
                label={t('change', { kind: t(`kind.${kind}`) })}
                borderRadius="input"
                borderWidth={sizes.hairline}
                borderColor="outline"
                onPress={() => setOpen(true)}
            />
            {open && (
                <VehicleDialog
                    vehicle={vehicle}
                    onSave={(chosen) => {
                        setOpen(false)
                        onChange(chosen)
                    }}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    )
}
