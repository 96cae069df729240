import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Glyph } from '../ui/glyph'
import { IconButton } from '../ui/icon-button'
import { TextField } from '../ui/text-field'

const MAX_QUERY_LENGTH = 60

type SearchFieldProps = ComponentProps<typeof TextField> & { value: string; onChangeText: (text: string) => void }

export const SearchField = (field: SearchFieldProps): ReactElement => {
    const { t } = useTranslation('motorways')
    const clear = <IconButton quiet icon={X} label={t('clear')} onPress={() => field.onChangeText('')} />
    return (
        <TextField
            hideLabel
            placeholder={field.label}
            maxLength={MAX_QUERY_LENGTH}
            autoCorrect={false}
            leading={<Glyph icon={Search} color="textQuiet" />}
            trailing={field.value !== '' && clear}
            {...field}
        />
    )
}
