import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Shared } from '../../constants/Theme';
import { Icon } from '../Icon';
import { PillButton, type Action } from '../PillButton';

const TONES = {
  caution: { icon: 'alert-outline', color: Colors.caution, backgroundColor: Colors.cautionTint },
  info: { icon: 'information-outline', color: Colors.brandDeep, backgroundColor: Colors.brandTint },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  actions?: Action[];
}

export function Notice({ text, tone = 'caution', actions = [] }: Props) {
  const { icon, color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={Shared.row}>
        <Icon name={icon} size={22} color={color} />
        <Text role="alert" style={[styles.text, { color }]}>
          {text}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={Shared.wrap}>
          {actions.map((action) => (
            <PillButton key={action.label} grows {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 10, gap: 10, borderRadius: 12 },
  text: { flex: 1, fontSize: 14, fontWeight: '600' },
});
