import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { paperTheme } from '../../constants/Theme';
import type { Drawing, Shape } from '../../core/plot/shapes';

const { fontFamily } = paperTheme.fonts.default;

// A shape's props are all plain values, so one that has not changed is not drawn again.
const ShapeView = memo(function ShapeView(shape: Shape) {
  if (shape.kind === 'path') {
    const { kind: _kind, id, ...attributes } = shape;
    return shape.d !== '' && <Path testID={id} {...attributes} />;
  }
  const { kind: _kind, id, text, ...attributes } = shape;
  return (
    <Text testID={id} fontFamily={fontFamily} {...attributes}>
      {text}
    </Text>
  );
});

interface Props {
  drawing: Drawing;
  /** Without one it is decoration. */
  label?: string;
}

export const DrawingView = memo(function DrawingView({ drawing: { width, height, shapes }, label }: Props) {
  return (
    <View
      role="img"
      accessible={label !== undefined}
      aria-label={label}
      aria-hidden={!label}
      style={styles.untouchable}
    >
      <Svg width={width} height={height}>
        <G strokeLinejoin="round" strokeLinecap="round">
          {shapes.map((shape, at) => (
            <ShapeView key={at} {...shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // A touch must land on a view that outlasts the redraw that it causes.
  untouchable: { pointerEvents: 'none' },
});
