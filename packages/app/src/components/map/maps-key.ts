import { isRunningInExpoGo } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

const keyed = Constants.expoConfig?.extra?.platformsWithMapsKey as string[] | undefined

/** Google's map crashes without a key. Expo Go is a build of its own, which ours never reaches. */
export const hasMapsKey = (): boolean => !isRunningInExpoGo() && keyed?.includes(Platform.OS) === true
