import { type ReactElement, useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/** FlashList throws if a row's size is reported after the list has shrunk past it, which would end the app on a phone. */
export const ListCell = ({ onLayout, ...view }: ViewProps): ReactElement => {
    const report = useRef(onLayout)
    useLayoutEffect(() => {
        report.current = onLayout
        return () => void (report.current = undefined)
    }, [onLayout])
    return <View {...view} onLayout={(event) => report.current?.(event)} />
}
