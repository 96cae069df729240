import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '../components/ui/page'
import { Box, Text } from '../components/ui/primitives'
import { ScrollBody } from '../components/ui/scroll-body'

const TOPICS = ['app', 'traffic', 'maps', 'sent', 'kept'] as const

export const AboutScreen = (): ReactElement => {
    const { t } = useTranslation('more')
    return (
        <Page title={t('about')}>
            <ScrollBody>
                {TOPICS.map((topic) => (
                    <Box key={topic} gap="s" paddingBottom="s">
                        <Text variant="label" role="heading">
                            {t(`topic.${topic}.title`)}
                        </Text>
                        <Text color="textSoft" selectable>
                            {t(`topic.${topic}.text`)}
                        </Text>
                    </Box>
                ))}
            </ScrollBody>
        </Page>
    )
}
