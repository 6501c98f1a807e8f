import { render, screen } from '@testing-library/react-native';
import { PinnedContent } from './font-scale.tsx';
import { Text } from './text.tsx';

test.each([
  ['body', 2],
  ['heading', 1.6],
  ['title', 1.4],
] as const)('%s text scales by at most %d', async (variant, expectedScale) => {
  await render(<Text variant={variant}>Soup</Text>);

  expect(screen.getByText('Soup')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test('pinned text scales by at most 1.3', async () => {
  await render(<Text>Soup</Text>, { wrapper: PinnedContent });

  expect(screen.getByText('Soup')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
