import { useNavigation } from '@react-navigation/native'
import Info from 'lucide-react-native/icons/info'
import MessageSquare from 'lucide-react-native/icons/message-square'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { restoreFeedback, useFeedbackDraft } from '../components/feedback/feedback-draft'
import { NavigationAppChoice } from '../components/hand-off/navigation-app-choice'
import { Glyph } from '../components/ui/glyph'
import { ListRow } from '../components/ui/list-row'
import { Page } from '../components/ui/page'
import { Text } from '../components/ui/primitives'
import { appVersion } from '../lib/app-version'

export const MoreScreen = (): ReactElement => {
    const { t } = useTranslation(['more', 'navigation', 'feedback'])
    const navigation = useNavigation()
    const feedbackFailed = useFeedbackDraft(({ draft }) => draft.status === 'failed')
    useEffect(() => void restoreFeedback(), [])
    return (
        <Page isTab title={t('navigation:more')}>
            <ScrollView>
                <ListRow
                    title={t('feedback:title')}
                    detail={feedbackFailed ? t('feedback:failed') : undefined}
                    badge={<Glyph icon={MessageSquare} />}
                    onPress={() => navigation.navigate('Feedback')}
                />
                <ListRow
                    title={t('about')}
                    badge={<Glyph icon={Info} />}
                    onPress={() => navigation.navigate('About')}
                />
                <ListRow
                    title={t('licences')}
                    badge={<Glyph icon={ScrollText} />}
                    onPress={() => navigation.navigate('Licences')}
                />
                <NavigationAppChoice />
                <Text variant="caption" textAlign="center" padding="xl">
                    {t('version', { version: appVersion })}
                </Text>
            </ScrollView>
        </Page>
    )
}
