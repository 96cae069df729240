export interface ChoiceProps<Value extends string> {
    /** Names the group for screen readers. */
    label: string
    options: readonly { value: Value; label: string; spoken?: string }[]
    value: Value
    onChange: (value: Value) => void
}
