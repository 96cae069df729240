import { boxRestyleFunctions, composeRestyleFunctions, textRestyleFunctions } from '@shopify/restyle'

import { theme, type Theme } from '../../theme'

const MAX_KEPT_STYLES = 2000

type Props = Record<string, unknown>
type Functions = Parameters<typeof composeRestyleFunctions<Theme, Props>>[0]

/**
 * Turns Restyle's props into `style` and passes the others on. Its own components build a style for each instance;
 * here all that look alike share one, which the renderer then has to process only once.
 */
const styledBy = (functions: unknown, defaults: Props = {}): ((props: object) => Props) => {
    const { propertiesMap, buildStyle } = composeRestyleFunctions<Theme, Props>(functions as Functions)
    const styles = new Map<string, unknown>()
    return (props) => {
        const look = { ...defaults }
        const others: Props = {}
        for (const name in props) {
            const value = (props as Props)[name]
            if (propertiesMap[name] === undefined) others[name] = value
            else if (value !== undefined) look[name] = value
        }
        const key = JSON.stringify(look)
        if (styles.size >= MAX_KEPT_STYLES) styles.clear()
        if (!styles.has(key)) styles.set(key, buildStyle(look, { theme, dimensions: null }))
        others.style = others.style === undefined ? styles.get(key) : [styles.get(key), others.style]
        return others
    }
}

export const withBoxStyle = styledBy(boxRestyleFunctions)
export const withTextStyle = styledBy(textRestyleFunctions, { variant: 'defaults' })
