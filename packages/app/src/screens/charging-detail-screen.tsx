import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { coordinates } from '../components/hand-off/links'
import { ServicePage } from '../components/services/service-page'
import { FactLine } from '../components/ui/fact-line'
import { InsetCard } from '../components/ui/inset-card'
import { Text } from '../components/ui/primitives'
import { TitledPart } from '../components/ui/titled-part'
import { formatNumber } from '../lib/format'
import type { StackScreen } from '../navigation/screen-params'

export const ChargingDetailScreen = ({ route }: StackScreen<'ChargingDetail'>): ReactElement => {
    const { t } = useTranslation('services')
    const { station } = route.params
    const { provider, address, chargePointCount, connectors } = station
    const reported = (value: string | undefined): { value: string; color?: 'textQuiet' } =>
        value === undefined || value === '' ? { value: t('notReported'), color: 'textQuiet' } : { value }
    return (
        <ServicePage entry={{ section: 'charging', item: station }}>
            <InsetCard>
                <FactLine label={t('provider')} {...reported(provider)} />
                <FactLine
                    label={t(address === null ? 'location' : 'address')}
                    value={address ?? coordinates(station).replace(',', ', ')}
                />
                <FactLine label={t('chargePoints')} {...reported(chargePointCount?.toString())} />
            </InsetCard>
            <TitledPart title={t('plugs')}>
                <InsetCard>
                    {connectors.length === 0 && <Text color="textQuiet">{t('notReported')}</Text>}
                    {connectors.map(({ plugType, powerKw }, index) => (
                        <FactLine
                            key={index}
                            label={plugType}
                            {...reported(powerKw === null ? undefined : t('power', { power: formatNumber(powerKw) }))}
                        />
                    ))}
                </InsetCard>
            </TitledPart>
        </ServicePage>
    )
}
