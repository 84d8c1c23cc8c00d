import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Drawing, XY } from '../../core/plot/shapes';
import { useSize } from '../../hooks/useSize';
import { DrawingView } from '../DrawingView';
import { StateMessage } from '../StateMessage';

interface Props {
  label: string;
  /** Null where there are no angles to plot. */
  draw(width: number): Drawing | null;
  onTap?(at: XY, width: number): void;
}

export const tapGesture = (onTap: (at: XY) => void) =>
  Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }) => onTap([x, y]));

function Tappable({ onTap, children }: PropsWithChildren<{ onTap(at: XY): void }>) {
  return (
    <GestureDetector gesture={tapGesture(onTap)} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

/** A drawing made to the width that it is given. */
export function Plot({ label, draw, onTap }: Props) {
  const [size, onLayout] = useSize();
  const drawing = size && draw(size.width);
  return (
    <View onLayout={onLayout}>
      {size && !drawing && <StateMessage icon="angle-acute" text="No angle data" />}
      {drawing && (
        <Tappable onTap={(at) => onTap?.(at, drawing.width)}>
          <DrawingView drawing={drawing} label={label} />
        </Tappable>
      )}
    </View>
  );
}
