import { Share } from 'react-native'

/** Opens the system's sheet, which tells the user the outcome itself. */
export const handOverText = async (message: string): Promise<'shared' | 'copied'> => {
    await Share.share({ message })
    return 'shared'
}
