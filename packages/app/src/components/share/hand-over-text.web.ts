// Expo's clipboard reports success when the browser has refused.
import copy from 'clipboard-copy'

export const handOverText = async (message: string): Promise<'shared' | 'copied'> => {
    await copy(message)
    return 'copied'
}
