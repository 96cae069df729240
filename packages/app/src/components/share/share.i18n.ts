import { bilingual } from '../../lib/strings'

export const shareStrings = bilingual(
    {
        share: 'Share',
        copied: 'Copied',
        failed: 'Sharing failed. Here is the text to copy',
        times: 'Leaving {{departure}} · arriving about {{arrival}}',
    },
    {
        share: 'Teilen',
        copied: 'Kopiert',
        failed: 'Teilen hat nicht geklappt. Hier ist der Text zum Kopieren',
        times: 'Abfahrt {{departure}} · Ankunft etwa {{arrival}}',
    }
)
