import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { BUNDLED_PACKAGES, LicenceRow } from '../components/more/licence-row'
import { Page } from '../components/ui/page'

export const LicencesScreen = (): ReactElement => {
    const { t } = useTranslation('more')
    const [openNames, setOpenNames] = useState<string[]>([])
    const toggle = (name: string): void =>
        setOpenNames(openNames.includes(name) ? openNames.filter((open) => open !== name) : [...openNames, name])
    return (
        <Page title={t('licences')}>
            <FlashList
                data={BUNDLED_PACKAGES}
                keyExtractor={({ name }) => name}
                renderItem={({ item }) => (
                    <LicenceRow {...item} open={openNames.includes(item.name)} onPress={() => toggle(item.name)} />
                )}
            />
        </Page>
    )
}
