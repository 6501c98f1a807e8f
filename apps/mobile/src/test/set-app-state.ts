import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

afterEach(() => void Object.assign(AppState, { currentState: 'active' }));

/** Emits `status` to every listener that is still subscribed to the Jest preset's `AppState` mock. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    (_, index) => results[index]!.value.remove.mock.calls.length === 0,
  );
  Object.assign(AppState, { currentState: status });
  await act(() => subscribedCalls.forEach(([, listener]) => listener(status)));
}
