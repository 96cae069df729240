import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type Ref, useState } from 'react'
import { RefreshControl } from 'react-native'

import { theme } from '../../theme'

import { ListCell } from './list-cell'

interface PullListProps<Item> extends FlashListProps<Item> {
    ref?: Ref<FlashListRef<Item>>
    busy: boolean
    refresh: () => void
}

/** A long list that refreshes when it is pulled down. */
export const PullList = <Item,>({ busy, refresh, ...list }: PullListProps<Item>): ReactElement => {
    // Not for every refresh: iOS pushes the rows down to make room for the spinner.
    const [pulled, setPulled] = useState(false)
    if (pulled && !busy) setPulled(false)
    const pull = (): void => {
        refresh()
        setPulled(true)
    }
    return (
        <FlashList
            CellRendererComponent={ListCell}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // Or a banner that appears above the first row would be scrolled out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<RefreshControl refreshing={pulled} onRefresh={pull} tintColor={theme.colors.text} />}
            {...list}
        />
    )
}
