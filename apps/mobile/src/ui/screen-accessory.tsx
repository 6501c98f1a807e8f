import { createContext, createElement, use, type ComponentType, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ScreenAccessoryProps {
  /** The padding that the scaffold needs around the accessory, if it renders anything. */
  style: StyleProp<ViewStyle>;
}

/** A component that every `Screen` and `Sheet` renders between its content and its footer. */
export const ScreenAccessoryContext = createContext<ComponentType<ScreenAccessoryProps> | null>(
  null,
);

export function ScreenAccessory(props: ScreenAccessoryProps): ReactNode {
  const component = use(ScreenAccessoryContext);
  return component && createElement(component, props);
}
