import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const FeedbackScreen = (): ReactElement => <Page title="Feedback" />
