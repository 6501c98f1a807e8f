import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every `FlashList`. A layout event is asynchronous, and FlashList
 * 2.3.3 throws if it reaches the handler of an index that the list has lost since. This cell passes
 * it to its current handler instead, and drops it once unmounted.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
