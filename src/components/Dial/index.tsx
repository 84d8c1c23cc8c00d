import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { COUNTER_REVOLUTIONS, counterBox, dialFace, dialNeedle, needleDeg, type DialScale } from '../../core/plot/dial';
import type { Job } from '../../services/workflows/Job';
import { DrawingView } from '../DrawingView';

interface Props {
  job: Job;
  scale: DialScale;
  side: number;
}

/** A little longer than the gap between readings at 10 Hz, so that the needle sweeps without stepping. */
const SWEEP = { duration: 120, easing: Easing.linear };

/** The face is drawn once; a reading only turns the needles, on the UI thread. */
export const Dial = memo(function Dial({ job, scale, side }: Props) {
  const angle = useSharedValue(needleDeg(job.livePoint?.value ?? 0, scale));
  const { side: counterSide, ...counterPlace } = counterBox(side);
  const [face, needle, counterNeedle] = useMemo(
    () => [dialFace(scale, side), dialNeedle(side), dialNeedle(counterSide)],
    [scale, side, counterSide],
  );

  useEffect(() => {
    let shown: number | undefined;
    return job.changed.on(() => {
      const value = job.livePoint?.value;
      if (value !== undefined && value !== shown) angle.set(withTiming(needleDeg(value, scale), SWEEP));
      shown = value;
    });
  }, [job, scale, angle]);

  const needleTurn = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const counterTurn = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get() / COUNTER_REVOLUTIONS}deg` }] }));

  return (
    <View>
      <DrawingView drawing={face} label={`Dial in ${scale.unit === 'in' ? 'inch' : 'mm'}`} />
      <Animated.View style={[styles.needle, counterPlace, counterTurn]}>
        <DrawingView drawing={counterNeedle} />
      </Animated.View>
      <Animated.View testID="dial-needle" style={[styles.needle, needleTurn]}>
        <DrawingView drawing={needle} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  needle: { position: 'absolute', pointerEvents: 'none' },
});
