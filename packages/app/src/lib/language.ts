import { getLocales } from 'expo-localization'

const preferred = getLocales().find(({ languageCode }) => languageCode === 'de' || languageCode === 'en')

export const language: 'de' | 'en' = preferred?.languageCode === 'de' ? 'de' : 'en'

/** British English writes the day first and uses the 24-hour clock, as German road signs do. */
export const locale = language === 'de' ? 'de-DE' : 'en-GB'
