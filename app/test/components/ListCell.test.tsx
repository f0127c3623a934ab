import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from '../../src/components/layout/ListCell';

function createList(data) {
  return (
    <FlashList
      data={data}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

it('ignores a layout event that arrives after its row was removed', () => {
  render(createList(['first', 'second']));
  const { onLayout } = screen.UNSAFE_getAllByType(View).find((view) => view.props.index === 1).props;

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
