/** Empty on the web, where the backend serves the app itself. */
export const backendAddress = (): string => String(process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')
