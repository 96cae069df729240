import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'

import licences from '../../../assets/licences.json'
import { Glyph } from '../ui/glyph'
import { ListRow } from '../ui/list-row'
import { Box, Text } from '../ui/primitives'

interface BundledPackage {
    name: string
    licence: string
    /** Positions in a list of paragraphs, since most licences repeat the same ones. */
    text: number[]
}

export const BUNDLED_PACKAGES: BundledPackage[] = licences.packages

interface LicenceRowProps extends BundledPackage {
    open: boolean
    onPress: () => void
}

export const LicenceRow = ({ name, licence, text, open, onPress }: LicenceRowProps): ReactElement => (
    <>
        <ListRow
            title={name}
            detail={licence}
            aria-expanded={open}
            trailing={<Glyph icon={open ? ChevronUp : ChevronDown} color="textQuiet" />}
            onPress={onPress}
        />
        {open && (
            <Box padding="l" backgroundColor="recessed">
                <Text variant="detail" selectable>
                    {text.map((position) => licences.paragraphs[position]).join('\n\n')}
                </Text>
            </Box>
        )}
    </>
)
