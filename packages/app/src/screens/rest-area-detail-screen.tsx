import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FacilityList } from '../components/services/facility-list'
import { FigureCard } from '../components/services/figure-card'
import { LiveSpaces } from '../components/services/live-spaces'
import { ServicePage } from '../components/services/service-page'
import { Box } from '../components/ui/primitives'
import type { StackScreen } from '../navigation/screen-params'

export const RestAreaDetailScreen = ({ route }: StackScreen<'RestAreaDetail'>): ReactElement => {
    const { t } = useTranslation('services')
    const { area } = route.params
    return (
        <ServicePage entry={{ section: 'parking', item: area }}>
            <Box gap="s">
                <Box flexDirection="row" flexWrap="wrap" gap="s">
                    <FigureCard label={t('cars')} figure={area.carSpaces} missing={t('notReported')} />
                    <FigureCard label={t('trucks')} figure={area.truckSpaces} missing={t('notReported')} />
                </Box>
                <LiveSpaces area={area} />
            </Box>
            <FacilityList facilities={area.facilities} />
        </ServicePage>
    )
}
