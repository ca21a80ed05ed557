import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '../src/app/Root';
import { seed, testBoard } from './board';

export { screen };

/** Moves the clock on, and lets every write, load and redraw that follows finish. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 4; round++) {
    await act(async () => {
      await new Promise((turned) => setImmediate(turned));
      await jest.advanceTimersByTimeAsync(0);
    });
  }
}

export const control = (role, name) => screen.getByRole(role, { name });
export const maybe = (role, name) => screen.queryByRole(role, { name });

export async function tap(role, name) {
  fireEvent.press(control(role, name));
  await wait();
}

export const press = (name) => tap('button', name);

export async function type(label, text, { enter = false } = {}) {
  const field = () => screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  fireEvent.changeText(field(), text);
  if (enter) fireEvent(field(), 'submitEditing', { nativeEvent: { text } });
  await wait();
}

async function show(context) {
  const view = render(<Root board={context.board} />);
  // The screens go first, or closing would redraw them after the test has ended.
  const close = context.board.close.bind(context.board);
  context.board.close = () => {
    view.unmount();
    close();
  };
  await wait(100);
  return { ...context, restart: async () => show(await context.restart()) };
}

/** The whole app through its native components, on real SQLite. Takes `testBoard`'s options, `records` and `settings`. */
export async function openApp({ records, settings, ...options } = {}) {
  const context = await testBoard(options);
  if (records) await seed(context.board, records);
  if (settings) await context.board.preferences.change(settings);
  return show(context);
}
