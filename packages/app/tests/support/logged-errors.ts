// These libraries set state from timers of their own, which can fire between two steps of any test.
const SELF_UPDATING = ['BottomTabView', 'ViewHolderCollection', 'ForwardRef(FlashList)']

const print = console.error

/** What the running test has logged as an error. */
export const loggedErrors: unknown[] = []

console.error = (message: unknown, ...rest: unknown[]) => {
    if (String(message).includes('not wrapped in act') && SELF_UPDATING.includes(String(rest[0]))) return
    loggedErrors.push(message)
    print(message, ...rest)
}

// There is no native view for the editor's scrolling to attach to.
const warn = console.warn
console.warn = (...parts: unknown[]) =>
    void (String(parts[0]).includes('animatedRef is not initialized') || warn(...parts))

beforeEach(() => void (loggedErrors.length = 0))
