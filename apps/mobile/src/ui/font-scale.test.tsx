import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { BreakableText } from './breakable-text.tsx';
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

test.each([
  ['sam.lee@example.com', ['sam', '.lee', '@example', '.com']],
  ['My Recipes.paprikarecipes', ['My Recipes', '.paprikarecipes']],
  ['It costs $4.99. Cancel any time.', ['It costs $4.99. Cancel any time.']],
])('large text can wrap "%s" into %j', async (text, expectedParts) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

  await render(<BreakableText>{text}</BreakableText>);

  expect(screen.getByText(expectedParts.join('\u200B'))).toBeOnTheScreen();
});

test.each([
  ['Sam Okonkwo', 2],
  ['Sam Featherstonehaugh-Okonkwo', 1.44],
])('"%s" in a line of 216 points scales by at most %d', async (name, expectedScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });

  await render(<BreakableText horizontalInset={104}>{name}</BreakableText>);

  expect(screen.getByText(name).props.maxFontSizeMultiplier).toBeCloseTo(expectedScale);
});
