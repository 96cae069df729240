import type { Section } from '@motorway-traffic/shared'
import type { FlashListProps } from '@shopify/flash-list'
import type { ReactElement } from 'react'

import type { Resource } from '../../hooks/use-resource'
import { type SectionedAnswer, sectionsWith } from '../../lib/data-age'
import { PlaceholderRows } from '../ui/placeholder-rows'
import { PullList } from '../ui/pull-list'

import { DataStatus } from './data-status'

interface ResourceListProps<Item> extends FlashListProps<Item> {
    resource: Resource<SectionedAnswer>
    sections?: readonly Section[]
    /** Shown only if the sections were loaded and hold nothing. */
    empty: ReactElement
}

/** Rows under their data's status. Loading, failed, empty and cached each look different. */
export const ResourceList = <Item,>({ resource, sections, empty, ...list }: ResourceListProps<Item>): ReactElement => {
    const { data, failure, refreshing, refresh } = resource
    const withoutRows = (): ReactElement | null => {
        if (data === undefined) return failure === undefined ? <PlaceholderRows /> : null
        return sectionsWith('failed', data, sections).length > 0 ? null : empty
    }
    return (
        <PullList
            busy={refreshing}
            refresh={refresh}
            ListHeaderComponent={<DataStatus resource={resource} sections={sections} inset />}
            ListEmptyComponent={withoutRows()}
            {...list}
        />
    )
}
