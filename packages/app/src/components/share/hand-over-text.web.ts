import { setStringAsync } from 'expo-clipboard'

export const handOverText = async (message: string): Promise<'shared' | 'copied'> => {
    if (!(await setStringAsync(message))) throw new Error('The clipboard refused the text.')
    return 'copied'
}
