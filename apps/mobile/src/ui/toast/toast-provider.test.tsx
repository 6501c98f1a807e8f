import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastProvider, useShowToast, type Toast } from './toast-provider.tsx';
import { ToastView } from './toast-view.tsx';

async function showToasts(...toasts: Toast[]) {
  const { result } = await renderHook(useShowToast, {
    wrapper: ({ children }) => (
      <ToastProvider>
        {children}
        <ToastView />
      </ToastProvider>
    ),
  });
  for (const toast of toasts) await act(() => result.current(toast));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pressing the action runs it and dismisses the toast', async () => {
  const onPress = jest.fn();
  await showToasts({ message: 'Milk deleted', action: { label: 'Undo', onPress } });

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Milk deleted')).not.toBeOnTheScreen();
});

test('a new toast replaces the current one', async () => {
  await showToasts({ message: 'Milk deleted' }, { message: 'Eggs deleted' });

  expect(screen.getByText(/deleted/)).toHaveTextContent('Eggs deleted');
});

test('a toast without an action disappears after four seconds', async () => {
  await showToasts({ message: 'Saved' });
  const toast = screen.getByText('Saved');

  await act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with isScreenReaderEnabled %s, %i actions remain after 30 seconds',
  async (isEnabled, expectedCount) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
    await showToasts({ message: 'Milk deleted', action: { label: 'Undo', onPress: jest.fn() } });

    await act(() => jest.advanceTimersByTime(30_000));

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  },
);
