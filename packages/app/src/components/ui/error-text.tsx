import type { ComponentProps, ReactElement } from 'react'

import { Text } from './primitives'

export const ErrorText = (props: ComponentProps<typeof Text>): ReactElement => (
    <Text variant="detail" color="errorText" role="alert" aria-live="assertive" {...props} />
)
