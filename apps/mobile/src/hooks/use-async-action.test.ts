import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { useAsyncAction } from './use-async-action.ts';

test('a second call during the first is ignored', async () => {
  const action = jest.fn(() => Promise.resolve());
  const { result } = await renderHook(() => useAsyncAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a rejection by the server exposes its code and message', async () => {
  const error = new ApiError(409, 'household_full', 'That household is full.');
  const { result } = await renderHook(() => useAsyncAction(() => Promise.reject(error)));

  await act(() => result.current.run());

  expect(result.current).toMatchObject({
    errorCode: 'household_full',
    errorMessage: 'That household is full.',
  });
});

test('the text of an unexpected error is not exposed', async () => {
  const { result } = await renderHook(() =>
    useAsyncAction(() => Promise.reject(new TypeError('rows is undefined'))),
  );

  await act(() => result.current.run());

  expect(result.current.errorMessage).toBe('Something went wrong. Please try again.');
});
