import { t } from 'i18next'

/** "Motorway 7", to stand beside the sign. */
export const roadName = (roadId: string): string => t('motorways:road', { number: roadId.slice(1) })
