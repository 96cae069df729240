import { createTheme } from '@shopify/restyle'

export const fonts = { regular: 'IBMPlexSans_400Regular', semibold: 'IBMPlexSans_600SemiBold' }

export const sizes = {
    touch: 48,
    floatingButton: 56,
    hairline: 1,
    ring: 2,
    signWidth: 48,
    signHeight: 28,
    signColumn: 78,
    swipeAction: 80,
    dialogWidth: 400,
    roomyForm: 440,
    fieldWithSuggestions: 340,
    messageField: 160,
    glyph: { tiny: 12, small: 16, regular: 20, large: 24, hero: 48 },
    placeColumn: 68,
    outlook: { row: 28, bar: 20, label: 60, mark: 3, swatch: 16 },
    narrowScreen: 360,
    // About one row, a quarter of FlashList's default: each one drawn ahead delays the first view.
    rowsAhead: 64,
    selectionBar: 4,
    strip: { axis: 13, line: 4, low: 8, mid: 14, high: 22, leastWidth: 4, reach: 6 },
    lane: { width: 44, height: 72, barrier: 6 },
    sheet: { lip: 20, grip: 36, low: 96, footer: 65 },
    disc: { small: 22, regular: 28, large: 36 },
    map: {
        line: 4,
        stretch: 5,
        point: 16,
        pointRing: 4,
        sideRoom: 72,
        nameRoom: 30,
        button: 36,
        road: { motorway: 2, trunk: 1.5, primary: 1.1, secondary: 1, tertiary: 0.7, street: 0.5 },
        nameWidth: 160,
        smallHeight: 168,
    },
}

/** How far text follows the system's size where it would otherwise crowd out the content. */
export const maxTextGrowth = { underGlyph: 1.1, bar: 1.3 }

export const PRESSED_OPACITY = 0.6
export const FAINT_OPACITY = 0.4

export const theme = createTheme({
    colors: {
        page: '#25272B',
        recessed: '#1A1B1E',
        ink: '#0F1012',
        scrim: '#0F101266',
        map: '#212E41',
        mapAbroad: '#171F2D',
        halo: '#FFFFFF4D',
        mapRoad: '#4C596B',
        mapMotorway: '#596880',
        mapMinorRoad: '#3D4B60',
        mapOtherWay: '#5273A6',
        mapSign: '#24467C',
        mapWater: '#223171',
        mapPark: '#284D4B',
        white: '#FFFFFF',
        text: '#F3F4F6',
        textSoft: '#C6C7C9',
        textQuiet: '#96989B',
        hairline: '#3F4144',
        outline: '#7A7C80',
        action: '#D63B3B',
        actionPressed: '#C22020',
        errorText: '#FF8A80',
        free: '#13C184',
        works: '#FACB3F',
        warning: '#F05044',
        closed: '#A92725',
        sign: '#1F5FBF',
        routeLine: '#7FB2FF',
        none: 'transparent',
    },
    spacing: { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
    borderRadii: { badge: 4, input: 8, card: 10, sheet: 14, round: 999 },
    textVariants: {
        defaults: {
            color: 'text',
            fontFamily: fonts.regular,
            fontSize: 16,
            lineHeight: 24,
            fontVariant: ['tabular-nums'],
        },
        figure: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 36 },
        title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
        heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
        strong: { fontFamily: fonts.semibold },
        detail: { fontSize: 14, lineHeight: 20, color: 'textSoft' },
        detailStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
        label: {
            fontFamily: fonts.semibold,
            fontSize: 14,
            lineHeight: 20,
            letterSpacing: 0.6,
            textTransform: 'uppercase',
        },
        captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
        caption: { fontSize: 12, lineHeight: 16, color: 'textQuiet' },
    },
})

export const floatingShadow = { boxShadow: `0 2px 12px ${theme.colors.scrim}` }
export const mapNameShadow = { textShadowColor: theme.colors.mapAbroad, textShadowRadius: 3 }

export type Theme = typeof theme
export type Colour = keyof Theme['colors']
