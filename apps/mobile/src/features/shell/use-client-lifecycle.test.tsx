import { waitFor } from '@testing-library/react-native';
import { Fakes } from '../../../../../dev/fakes/app/fakes.ts';
import { renderApp } from '../../test/render-app.tsx';
import { setAppState } from '../../test/set-app-state.ts';

test('the socket is open only in the foreground', async () => {
  const fakes = new Fakes(process.env.API_URL!);
  const { mock } = jest.spyOn(fakes, 'createSocket');
  await renderApp({ fakes });

  await setAppState('background');
  await waitFor(() => expect(mock.results.at(-1)?.value.readyState).toBe(WebSocket.CLOSED));

  await setAppState('active');
  await waitFor(() => expect(mock.results.at(-1)?.value.readyState).toBe(WebSocket.OPEN));
});
