import { act, render, screen } from '@testing-library/react-native';
import { FadeIn } from './FadeIn';

test('its children fade as one picture, which Android does only when asked', async () => {
  render(<FadeIn shown={false}>{null}</FadeIn>);
  await act(async () => {});
  expect(screen.root).toHaveProp('needsOffscreenAlphaCompositing', true);
});
