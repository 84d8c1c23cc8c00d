import { Text, useWindowDimensions, type TextProps } from 'react-native';
import { Type } from '../../constants/Theme';

interface Props extends TextProps {
  size: number;
  /** The width that it must fit, if known yet. */
  room: number | undefined;
  /** How many characters to make room for. */
  length: number;
}

const DIGIT_WIDTH = 0.62;

/** Follows the system's text size as far as its room allows: a number that wraps or is cut off reads as another. */
export function FittedNumber({ size, room = Infinity, length, style, ...props }: Props) {
  const { fontScale } = useWindowDimensions();
  const fontSize = Math.floor(Math.min(size * fontScale, room / (length * DIGIT_WIDTH)));
  return <Text allowFontScaling={false} style={[Type.figure, { fontSize }, style]} {...props} />;
}
