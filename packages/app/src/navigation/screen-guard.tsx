import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { Page } from '../components/ui/page'
import { RetryCard } from '../components/ui/retry-card'
import { ScrollBody } from '../components/ui/scroll-body'
import { useShieldOnChange } from '../components/ui/tap-shield'

/** A crash stays inside its screen: the way back and the other tabs still work. */
export const ScreenGuard = ({ isTab, children }: { isTab: boolean; children: ReactNode }): ReactElement => {
    const { t } = useTranslation('navigation')
    useShieldOnChange()
    return (
        <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
                <Page title={t('crashTitle')} isTab={isTab}>
                    <ScrollBody>
                        <RetryCard message={t('crashText')} onRetry={() => resetErrorBoundary()} />
                    </ScrollBody>
                </Page>
            )}
        >
            {children}
        </ErrorBoundary>
    )
}
