import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../ui/icon-button'

interface RefreshButtonProps {
    refreshing: boolean
    refresh: () => void
    label?: string
}

export const RefreshButton = ({ refreshing, refresh, label }: RefreshButtonProps): ReactElement => {
    const { t } = useTranslation()
    return <IconButton icon={RefreshCw} label={label ?? t('refresh')} busy={refreshing} onPress={refresh} />
}
