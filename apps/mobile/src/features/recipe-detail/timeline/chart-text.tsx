import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../../../ui/text.tsx';

/** A chart's width is fixed, so its text scales less. The step list repeats it at full size. */
export const MAX_CHART_FONT_SCALE = 1.3;

export function ChartText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      {...props}
    />
  );
}
