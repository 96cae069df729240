import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { HandOffButton } from '../hand-off/hand-off-button'
import { SmallMap } from '../map/small-map'
import { RoadSign } from '../roads/road-sign'
import { SourceLabel } from '../status/source-label'
import { Page } from '../ui/page'
import { Box, Text } from '../ui/primitives'
import { ScrollBody } from '../ui/scroll-body'

import { type ServiceEntry, siteText } from './service-words'

/** What a rest area's and a charger's detail have in common: map, name, place and hand-off. */
export const ServicePage = ({ entry, children }: { entry: ServiceEntry; children: ReactNode }): ReactElement => {
    const { t } = useTranslation('services')
    const { name, roadId } = entry.item
    return (
        <Page
            title={t(entry.section === 'parking' ? 'restArea' : 'station')}
            footer={<HandOffButton to={entry.item} />}
        >
            <ScrollBody>
                <SourceLabel />
                <SmallMap entry={entry} />
                <Box gap="s">
                    <Text variant="title" role="heading">
                        {name}
                    </Text>
                    <Box flexDirection="row" alignItems="center" gap="s">
                        <RoadSign roadId={roadId} />
                        <Text color="textSoft" style={{ flexShrink: 1 }}>
                            {siteText(entry.item)}
                        </Text>
                    </Box>
                </Box>
                {children}
            </ScrollBody>
        </Page>
    )
}
