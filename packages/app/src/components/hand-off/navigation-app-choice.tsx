import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { appsOn } from '../../lib/navigation-apps'
import { changeSetting, useSettings } from '../../stores/settings'
import { ErrorText } from '../ui/error-text'
import { GroupHeading } from '../ui/group-heading'
import { OptionRow } from '../ui/option-row'
import { Box } from '../ui/primitives'

/** A labelled group of rows that runs from edge to edge. */
export const NavigationAppChoice = (): ReactElement => {
    const { t } = useTranslation('handOff')
    const preferred = useSettings((settings) => settings.preferredNavApp)
    const [stored, setStored] = useState(true)
    return (
        <Box>
            <GroupHeading title={t('choice')} />
            <Box role="radiogroup" aria-label={t('choice')}>
                {appsOn(Platform.OS).map((app) => (
                    <OptionRow
                        key={app}
                        title={t(`app.${app}`)}
                        chosen={app === preferred}
                        onPress={() => void changeSetting('preferredNavApp', app).then(setStored)}
                    />
                ))}
            </Box>
            {!stored && <ErrorText padding="l">{t('notStored')}</ErrorText>}
        </Box>
    )
}
