/** react-native-maps has no web build, and the web has no Maps key, so this is never mounted. */
export const GoogleMap = (): null => null
