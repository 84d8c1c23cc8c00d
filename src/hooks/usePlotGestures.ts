import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Move } from '../core/plot/viewport';
import { Signal } from '../core/signal';

const PAN_SLOP = 8;

/**
 * Pinch and pan, joined on the UI thread into one move a frame. Until the plot is zoomed, an up-and-down drag is left
 * to the page.
 */
export function usePlotGestures(isZoomed: boolean, onMove: (move: Move) => void) {
  const pending = useSharedValue<Move | null>(null);
  // The gestures outlive each render's `onMove`.
  const [moved] = useState(() => new Signal<Move>());
  const [emit] = useState(() => (move: Move) => moved.emit(move));
  useEffect(() => moved.on(onMove), [moved, onMove]);

  useAnimatedReaction(
    () => pending.get(),
    (move) => {
      if (!move) return;
      pending.set(null);
      scheduleOnRN(emit, move);
    },
  );

  return useMemo(() => {
    const add = (scale: number, shiftX: number, shiftY: number) => {
      'worklet';
      const before = pending.get() ?? { scale: 1, shiftX: 0, shiftY: 0 };
      pending.set({
        scale: before.scale * scale,
        shiftX: before.shiftX * scale + shiftX,
        shiftY: before.shiftY * scale + shiftY,
      });
    };
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // As a finger lifts, the midpoint jumps to the other one.
      if (numberOfPointers === 2) add(scaleChange, focalX * (1 - scaleChange), focalY * (1 - scaleChange));
    });
    const slopY = isZoomed ? PAN_SLOP : 10_000;
    const pan = Gesture.Pan()
      .averageTouches(true)
      .activeOffsetX([-PAN_SLOP, PAN_SLOP])
      .activeOffsetY([-slopY, slopY])
      .onChange(({ changeX, changeY }) => add(1, changeX, changeY));
    return Gesture.Simultaneous(pinch, pan);
  }, [isZoomed, pending]);
}
