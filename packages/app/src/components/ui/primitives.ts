import type { BoxProps, TextProps } from '@shopify/restyle'
import { type ComponentPropsWithRef, createElement, type ReactElement } from 'react'
import { Text as NativeText, View } from 'react-native'

import type { Theme } from '../../theme'

import { withBoxStyle, withTextStyle } from './theme-props'

export const Box = (props: BoxProps<Theme> & ComponentPropsWithRef<typeof View>): ReactElement =>
    createElement(View, withBoxStyle(props))

export const Text = (props: TextProps<Theme> & ComponentPropsWithRef<typeof NativeText>): ReactElement =>
    createElement(NativeText, withTextStyle(props))
