import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of react-native-web's `Text` and `TextInput`, which are `forwardRef` components. */
interface WebTextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

/** Emulates a phone's text size setting, which react-native-web lacks. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', () =>
    Object.assign(Dimensions.get('window'), { fontScale }),
  );

  for (const component of [Text, TextInput] as unknown as WebTextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
