import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { Pager } from './Pager';

test('a swipe turns the page, but not the last word of a list that was replaced', () => {
  const onTurn = jest.fn();
  const items = [{ id: 1 }, { id: 2 }, { id: 3 }];
  render(
    <Pager items={items} index={1} onTurn={onTurn} renderPage={() => null} />
  );
  fireEvent(screen.getByTestId('pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  const scroll = (x, width) =>
    screen.UNSAFE_getByType(FlatList).props.onScroll({
      nativeEvent: { contentOffset: { x }, layoutMeasurement: { width } },
    });
  scroll(0, 0);
  scroll(700, 390);
  expect(onTurn.mock.calls).toEqual([[2]]);
  screen.unmount();
});
