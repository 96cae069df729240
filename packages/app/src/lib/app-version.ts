import { isRunningInExpoGo } from 'expo'
import { nativeApplicationVersion } from 'expo-application'
import Constants from 'expo-constants'

/** The web has no native version, and in Expo Go it is Expo Go's own. */
export const appVersion = (isRunningInExpoGo() ? null : nativeApplicationVersion) ?? Constants.expoConfig?.version ?? ''
