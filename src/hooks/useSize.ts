import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../core/plot/shapes';

/** A view's size, once known. A screen that is hidden behind another keeps its last one. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
  };
  return [size, onLayout] as const;
}
