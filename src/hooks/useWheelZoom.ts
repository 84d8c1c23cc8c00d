import { useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import type { Move } from '../core/plot/viewport';

const WHEEL_PIXELS_TO_DOUBLE = 300;

/** Zooms about the pointer. React's own wheel events cannot keep the page from scrolling, so this listens directly. */
export function useWheelZoom(onMove: (move: Move) => void) {
  const view = useRef<View>(null);
  const move = useEffectEvent(onMove);

  useEffect(() => {
    const node = view.current as unknown as Partial<HTMLElement> | null;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const scale = 2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE);
      move({ scale, shiftX: event.offsetX * (1 - scale), shiftY: event.offsetY * (1 - scale) });
    };
    node?.addEventListener?.('wheel', onWheel, { passive: false });
    return () => node?.removeEventListener?.('wheel', onWheel);
  }, []);

  return view;
}
