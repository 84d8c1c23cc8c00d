import { Colors } from '../../constants/Colors';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function CheckBox({ label, isChecked, ...props }: Props) {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isChecked} {...props}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? Colors.brand : Colors.muted}
      />
    </Touchable>
  );
}
