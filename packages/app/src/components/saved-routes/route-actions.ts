import Pencil from 'lucide-react-native/icons/pencil'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Trash from 'lucide-react-native/icons/trash'

export const ROUTE_ACTIONS = [
    { name: 'edit', icon: Pencil },
    { name: 'rename', icon: TextCursorInput },
    { name: 'delete', icon: Trash },
] as const

export type RouteAction = (typeof ROUTE_ACTIONS)[number]['name'] | 'open' | 'options'
