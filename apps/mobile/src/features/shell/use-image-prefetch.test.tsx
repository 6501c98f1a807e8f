import { waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/render-app.tsx';

test('the image of a recipe that was never opened is cached', async () => {
  const { client, fakes } = await renderApp();

  const { image } = client.store.getState().catalog.find(({ id }) => id === 'shakshuka-with-feta')!;

  await waitFor(() =>
    expect(fakes.imageCache.prefetchedUrls).toContain(fakes.apiUrl + image!.smallPath),
  );
});
