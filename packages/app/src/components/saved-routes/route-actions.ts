import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Pencil from 'lucide-react-native/icons/pencil'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Trash from 'lucide-react-native/icons/trash'

export const ROUTE_ACTIONS = ['usualTimes', 'edit', 'rename', 'delete'] as const
export type NamedAction = (typeof ROUTE_ACTIONS)[number]
export type RouteAction = NamedAction | 'open' | 'options'

export const ACTION_ICONS = { usualTimes: CalendarClock, edit: Pencil, rename: TextCursorInput, delete: Trash }
