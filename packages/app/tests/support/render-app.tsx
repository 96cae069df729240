import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { act, render, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import { RootStack } from '../../src/navigation/root-stack'
import type { StackParams } from '../../src/navigation/screen-params'
import { Providers } from '../../src/providers'

import { restartStores } from './restartable-zustand'

export const navigation = createNavigationContainerRef<StackParams>()

const settle = () => act(async () => {})

/** The whole app, on its first tab or with a screen open above it. */
export const renderApp = async <Name extends keyof StackParams>(name?: Name, params?: StackParams[Name]) => {
    const below = name === 'Tabs' ? [] : [{ name: 'Tabs' }]
    render(
        <Providers>
            <NavigationContainer ref={navigation} initialState={name && { routes: [...below, { name, params }] }}>
                <RootStack />
            </NavigationContainer>
        </Providers>
    )
    await settle()
}

/** Closes the app and opens it again with nothing but what it stored. */
export const restartApp: typeof renderApp = async (name, params) => {
    screen.unmount()
    await restartStores()
    await renderApp(name, params)
}

export const renderPart = async (part: ReactElement) => {
    render(
        <Providers>
            <NavigationContainer>{part}</NavigationContainer>
        </Providers>
    )
    await settle()
}
