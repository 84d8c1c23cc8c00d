import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Colors } from '../../constants/Colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control round it carries the name. */
export function Icon({ name, size = 24, color = Colors.text }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

export const loadIcons = () => MaterialCommunityIcons.loadFont();

export const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};
