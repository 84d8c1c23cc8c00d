import { Colors } from '../../constants/Colors';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  icon: IconName;
  label: string;
  color?: string;
  disabled?: boolean;
  onPress(): void;
}

export function IconAction({ icon, label, color = Colors.brand, ...props }: Props) {
  return (
    <Touchable aria-label={label} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
