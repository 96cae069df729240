import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { Keyboard, View } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import { type StoreApi, useStore } from 'zustand'

import { useConnection } from '../../stores/connection'
import { sizes, theme } from '../../theme'
import { Box } from '../ui/primitives'

import { PlaceField } from './place-field'
import type { RouteDraft } from './route-draft'
import type { RouteField } from './route-fields'
import { RouteTools } from './route-tools'

interface RouteFormProps {
    store: StoreApi<RouteDraft>
    onCheck: () => void
    /** Follows the fields. */
    children?: ReactNode
}

export const RouteForm = ({ store, onCheck, children }: RouteFormProps): ReactElement => {
    const scroller = useAnimatedRef<Animated.ScrollView>()
    const content = useRef<View>(null)
    const fieldViews = useRef(new Map<string | undefined, View | null>())
    const [visibleHeight, setVisibleHeight] = useState(0)
    const [contentHeight, setContentHeight] = useState(0)
    const draft = useStore(store)
    const { fields, activeId } = draft
    const watchedId = activeId ?? fields.find(({ problem }) => problem !== undefined)?.id
    const stops = fields.slice(1, -1)

    useEffect(() => {
        if (activeId === undefined) Keyboard.dismiss()
    }, [activeId])

    const offline = useConnection((connection) => connection.offline)
    useEffect(() => {
        if (!offline) store.getState().forgetFailures()
    }, [offline, store])

    // Keeps the field in use, or the first with a problem, above the keyboard with its first suggestions.
    useEffect(() => {
        const roomAbove = Math.max(theme.spacing.s, visibleHeight - sizes.fieldWithSuggestions)
        content.current?.measureInWindow((_contentX, contentY) =>
            fieldViews.current
                .get(watchedId)
                ?.measureInWindow((_fieldX, fieldY) =>
                    scroller.current?.scrollTo({ y: Math.max(0, fieldY - contentY - roomAbove) })
                )
        )
    }, [watchedId, visibleHeight, contentHeight, scroller])

    const placeField = (field: RouteField): ReactElement => (
        <PlaceField
            key={field.id}
            ref={(view) => void fieldViews.current.set(field.id, view)}
            store={store}
            id={field.id}
            onCheck={onCheck}
        />
    )

    return (
        <Animated.ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
            <View ref={content} collapsable={false} style={{ padding: theme.spacing.l }}>
                {fields.slice(0, 1).map(placeField)}
                {stops.length > 0 && (
                    <Box paddingTop="m">
                        <Sortable.Grid
                            data={stops}
                            renderItem={({ item }) => placeField(item)}
                            onDragEnd={({ key, toIndex }) => draft.moveStop(key, toIndex + 1)}
                            columns={1}
                            rowGap={theme.spacing.m}
                            customHandle
                            scrollableRef={scroller}
                            dragActivationDelay={0}
                            enableActiveItemSnap={false}
                            activeItemScale={1}
                            overDrag="vertical"
                            itemEntering={null}
                            itemExiting={null}
                            itemsLayoutTransitionMode="reorder"
                        />
                    </Box>
                )}
                <RouteTools draft={draft} />
                {fields.slice(-1).map(placeField)}
                {children}
            </View>
        </Animated.ScrollView>
    )
}
