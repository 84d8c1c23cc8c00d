import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  linePlot,
  lineView,
  sampleOnLine,
  usualXColumn,
  type LinePlotSpec,
  type XColumn,
} from '../../core/plot/linePlot';
import { moveViewport, type Axis, type Move, type Viewport } from '../../core/plot/viewport';
import type { Sample, SessionSetup } from '../../core/session';
import { Signal } from '../../core/signal';
import { usePlotGestures } from '../../hooks/usePlotGestures';
import { useSize } from '../../hooks/useSize';
import { useWatch } from '../../hooks/useWatch';
import { useWheelZoom } from '../../hooks/useWheelZoom';
import { DrawingView } from '../DrawingView';
import { tapGesture } from '../Plot';
import { ToolButton } from '../ToolButton';

interface Props extends Pick<LinePlotSpec, 'included' | 'excluded' | 'selected'> {
  setup: SessionSetup;
  minHeight: number;
  /** Fires when a live series may have grown. */
  grew?: Signal;
  onSelect?(sample: Sample | null): void;
}

/** Held outside React's state, so that a gesture redraws the picture alone. */
class Zoom {
  readonly changed = new Signal();
  viewport: Viewport | null = null;

  set(viewport: Viewport | null) {
    this.viewport = viewport;
    this.changed.emit();
  }
}

function Picture({ spec, zoom, grew = zoom.changed }: { spec: Omit<LinePlotSpec, 'zoom'>; zoom: Zoom; grew?: Signal }) {
  useWatch(grew, () => spec.included.length);
  const viewport = useWatch(zoom.changed, () => zoom.viewport);
  return <DrawingView drawing={linePlot({ ...spec, zoom: viewport })} label="Line plot" />;
}

export function LinePlot({ setup, minHeight, grew, onSelect, ...series }: Props) {
  const [size, onLayout] = useSize();
  const [xColumn, setXColumn] = useState<XColumn>(usualXColumn(setup));
  const [only, setOnly] = useState<Axis | null>(null);
  const [zoom] = useState(() => new Zoom());
  const isZoomed = useWatch(zoom.changed, () => zoom.viewport !== null);
  const isLive = grew !== undefined;
  const spec = size && { ...size, ...series, unit: setup.unit, sizeLimits: setup.sizeLimits, xColumn, isLive };

  function onMove(move: Move) {
    // An empty plot has no range worth holding on to.
    if (spec?.included.length) zoom.set(moveViewport(lineView({ ...spec, zoom: zoom.viewport }), move, only));
  }
  function swapXColumn() {
    setXColumn(xColumn === 'tMs' ? 'index' : 'tMs');
    zoom.set(null);
  }
  const wheelTarget = useWheelZoom(onMove);
  const gestures = Gesture.Race(
    usePlotGestures(isZoomed, onMove),
    tapGesture((at) => spec && onSelect?.(sampleOnLine({ ...spec, zoom: zoom.viewport }, at))),
  );

  return (
    <View style={styles.grows}>
      <GestureDetector gesture={gestures} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={[styles.grows, { minHeight }]} onLayout={onLayout}>
          <View ref={wheelTarget} style={StyleSheet.absoluteFill}>
            {spec && <Picture spec={spec} zoom={zoom} grew={grew} />}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.tools}>
        <ToolButton label={xColumn === 'tMs' ? 'By time' : 'By sample'} onPress={swapXColumn} />
        <ToolButton label="X only" isOn={only === 'x'} onPress={() => setOnly(only === 'x' ? null : 'x')} />
        <ToolButton label="Y only" isOn={only === 'y'} onPress={() => setOnly(only === 'y' ? null : 'y')} />
        <ToolButton label="Zoom All" disabled={!isZoomed} onPress={() => zoom.set(null)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -6 },
});
