import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pager } from './Pager';

const state = (pageScrollState) => ['pageScrollStateChanged', { nativeEvent: { pageScrollState } }];
const selected = ['pageSelected', { nativeEvent: { position: 2 } }];

test.each([
  ['before', [state('dragging'), selected, state('idle')]],
  ['after', [state('dragging'), state('idle'), selected]],
])('a swipe turns one page when the page is named %s the pager comes to rest', (_, events) => {
  const onChange = jest.fn();
  render(<Pager page={7} onChange={onChange} renderPage={() => null} />);
  for (const event of events) fireEvent(screen.getByTestId('pager'), ...event);
  expect(onChange.mock.calls).toEqual([[8]]);
});
