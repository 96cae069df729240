import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { storedUnder } from './faulty-storage'

/** Takes the last of that name, as a dialog lies above the rest. */
export const press = async (name: string | RegExp, role = 'button') => {
    const controls = await screen.findAllByRole(role, { name })
    await act(async () => fireEvent.press(controls.at(-1)!))
}

/** Pulls the topmost list down. */
export const pull = () => act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh())

export const untilCached = () => waitFor(async () => expect(await storedUnder('cache:answer')).not.toEqual({}))
