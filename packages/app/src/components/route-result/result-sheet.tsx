import BottomSheet from '@gorhom/bottom-sheet'
import { createContext, type ReactElement, type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import { floatingShadow, sizes, theme } from '../../theme'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

const STOPS = ['low', 'half', 'full'] as const
export type SheetStop = (typeof STOPS)[number]

interface Stopping {
    stop: SheetStop
    onStop: (stop: SheetStop) => void
}

const StoppingContext = createContext<Stopping | null>(null)

// The content goes round the library, whose many animated parts would otherwise render again with each change of it.
const ContentContext = createContext<ReactNode>(null)
const Content = (): ReactNode => use(ContentContext)

// Most of the handle's target lies over the map, which leaves the sheet's height to its content.
const OVERHANG = sizes.touch - sizes.sheet.lip

const Handle = (): ReactElement => {
    const { t } = useTranslation('routeResult')
    const stopping = use(StoppingContext)
    const isFull = stopping?.stop === 'full'
    return (
        <Tappable
            aria-label={t(isFull ? 'collapse' : 'expand')}
            onPress={() => stopping?.onStop(stopping.stop === 'half' ? 'full' : 'half')}
            justifyContent="flex-end"
            alignItems="center"
            paddingBottom="s"
        >
            <Box width={sizes.sheet.grip} height={theme.spacing.xs} borderRadius="round" backgroundColor="outline" />
        </Tappable>
    )
}

const Background = (): ReactElement => (
    <Box
        position="absolute"
        top={OVERHANG}
        left={0}
        right={0}
        bottom={0}
        backgroundColor="page"
        borderTopLeftRadius="sheet"
        borderTopRightRadius="sheet"
        style={floatingShadow}
    />
)

interface ResultSheetProps extends Stopping {
    stageHeight: number
    heights: Record<SheetStop, number>
    children: ReactNode
}

/** Only the handle drags it: the list scrolls at every stop, so rows and map can be used together. */
export const ResultSheet = ({ stageHeight, heights, stop, onStop, children }: ResultSheetProps): ReactElement => {
    const position = useSharedValue(stageHeight - heights[stop] - OVERHANG)
    // The list ends where the screen does, so its last row can be reached, and grows while the sheet is pulled up.
    const restingHeight = heights[stop] - sizes.sheet.lip
    const uncovered = useAnimatedStyle(() => ({
        height: Math.max(stageHeight - position.get() - sizes.touch, restingHeight),
    }))
    return (
        <StoppingContext value={{ stop, onStop }}>
            <ContentContext value={children}>
                <BottomSheet
                    index={STOPS.indexOf(stop)}
                    snapPoints={STOPS.map((each) => heights[each] + OVERHANG)}
                    onChange={(index) => onStop(STOPS[index] ?? stop)}
                    animatedPosition={position}
                    animateOnMount={false}
                    enableDynamicSizing={false}
                    enableContentPanningGesture={false}
                    enableOverDrag={false}
                    handleComponent={Handle}
                    backgroundComponent={Background}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                >
                    <Animated.View style={uncovered}>
                        <Content />
                    </Animated.View>
                </BottomSheet>
            </ContentContext>
        </StoppingContext>
    )
}
