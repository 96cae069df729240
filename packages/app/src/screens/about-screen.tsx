import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '../components/ui/page'
import { Text } from '../components/ui/primitives'
import { ScrollBody } from '../components/ui/scroll-body'
import { TitledPart } from '../components/ui/titled-part'

const TOPICS = ['app', 'traffic', 'maps', 'sent', 'kept'] as const

export const AboutScreen = (): ReactElement => {
    const { t } = useTranslation('more')
    return (
        <Page title={t('about')}>
            <ScrollBody>
                {TOPICS.map((topic) => (
                    <TitledPart key={topic} title={t(`topic.${topic}.title`)}>
                        <Text color="textSoft" paddingBottom="s" selectable>
                            {t(`topic.${topic}.text`)}
                        </Text>
                    </TitledPart>
                ))}
            </ScrollBody>
        </Page>
    )
}
