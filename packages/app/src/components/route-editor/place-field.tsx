import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, type Ref, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInput, View } from 'react-native'
import { type StoreApi, useStore } from 'zustand'

import { IconButton } from '../ui/icon-button'
import { TextField } from '../ui/text-field'

import { FieldMarker } from './field-marker'
import { FieldSuggestions } from './field-suggestions'
import { fieldLabel, fieldNote } from './field-wording'
import type { RouteDraft } from './route-draft'
import { isStopAt, nextBlankField } from './route-fields'
import { StopMoves } from './stop-moves'

interface PlaceFieldProps {
    /** Read here and not handed down: the sortable list passes props on a render late, which would move the caret. */
    store: StoreApi<RouteDraft>
    id: string
    onCheck: () => void
    ref?: Ref<View>
}

export const PlaceField = ({ store, id, onCheck, ref }: PlaceFieldProps): ReactElement | null => {
    const { t } = useTranslation('routeEditor')
    const input = useRef<TextInput>(null)
    const draft = useStore(store)
    const active = draft.activeId === id

    useEffect(() => {
        if (active) input.current?.focus()
    }, [active])

    const index = draft.fields.findIndex((field) => field.id === id)
    const field = draft.fields[index]
    if (field === undefined) return null
    const { text } = field
    const count = draft.fields.length
    const label = fieldLabel(index, count)
    const isStop = isStopAt(index, count)
    const isLastToFill = nextBlankField(draft.fields, id) === undefined

    const acceptAndMoveOn = (): void => {
        void draft.lookUp(id)
        draft.moveOn(id)
    }

    return (
        <View ref={ref} collapsable={false}>
            <TextField
                ref={input}
                label={label}
                value={text}
                placeholder={t('placeholder')}
                {...fieldNote(field, index)}
                autoCorrect={false}
                spellCheck={false}
                autoComplete="off"
                autoCapitalize="words"
                selectTextOnFocus={field.place !== undefined}
                enterKeyHint={isLastToFill ? 'go' : 'next'}
                submitBehavior="submit"
                onFocus={() => draft.activate(id)}
                onChangeText={(typed) => draft.type(id, typed)}
                onSubmitEditing={isLastToFill ? onCheck : acceptAndMoveOn}
                leading={<FieldMarker index={index} count={count} />}
                trailing={
                    <>
                        {text !== '' && (active || !isStop) && (
                            <IconButton
                                quiet
                                icon={X}
                                label={t('clear', { field: label })}
                                onPress={() => draft.type(id, '')}
                            />
                        )}
                        {isStop && (
                            <IconButton
                                quiet
                                icon={Trash}
                                label={t('remove', { field: label })}
                                onPress={() => draft.removeStop(id)}
                            />
                        )}
                    </>
                }
            />
            {active && <FieldSuggestions draft={draft} field={field} label={label} />}
            {active && isStop && field.place !== undefined && (
                <StopMoves index={index} count={count} onMove={(to) => draft.moveStop(id, to)} />
            )}
        </View>
    )
}
