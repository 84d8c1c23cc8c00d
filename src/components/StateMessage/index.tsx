import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Type } from '../../constants/Theme';
import { Icon, type IconName } from '../Icon';
import { PillButton, type Action } from '../PillButton';

interface Props {
  icon: IconName;
  text: string;
  detail?: string;
  action?: Action;
}

/** An empty or failed state, with what to do next. */
export function StateMessage({ icon, text, detail, action }: Props) {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={56} color={Colors.faint} />
      <Text style={[Type.body, styles.centred]}>{text}</Text>
      {detail !== undefined && <Text style={[Type.detail, styles.centred]}>{detail}</Text>}
      {action && <PillButton {...action} />}
    </View>
  );
}

export function FailureMessage({ onRetry, ...props }: { text: string; detail: string; onRetry(): void }) {
  return <StateMessage icon="alert-circle-outline" action={{ label: 'Try Again', onPress: onRetry }} {...props} />;
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32 },
  centred: { textAlign: 'center' },
});
