import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { PullList } from '../src/components/ui/pull-list'

const listOf = (rows: string[]) => (
    <PullList data={rows} renderItem={({ item }) => <Text>{item}</Text>} busy={false} refresh={jest.fn()} />
)

test('the size of a row that has gone meanwhile is ignored', async () => {
    await render(listOf(['first', 'second', 'third']))
    let cell = screen.getByText('third')
    while (cell.props.onLayout === undefined) cell = cell.parent!
    const { onLayout } = cell.props

    await screen.rerender(listOf(['first']))

    expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 80 } } })).not.toThrow()
})
