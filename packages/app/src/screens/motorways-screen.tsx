import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RoadList } from '../components/motorways/road-list'
import { Page } from '../components/ui/page'
import { changeSetting } from '../stores/settings'

export const MotorwaysScreen = (): ReactElement => {
    const { t } = useTranslation('navigation')
    const navigation = useNavigation()
    const open = (roadId: string): void => {
        void changeSetting('lastRoadId', roadId)
        navigation.navigate('MotorwayDetail', { roadId })
    }
    return (
        <Page isTab title={t('motorways')}>
            <RoadList onChoose={open} />
        </Page>
    )
}
