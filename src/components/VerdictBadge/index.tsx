import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import type { Outcome } from '../../core/analysis/verdict';
import { Icon, type IconName } from '../Icon';

export const OUTCOME_LOOKS: Record<Outcome, { icon: IconName; color: string }> = {
  pass: { icon: 'check-circle', color: Colors.pass },
  fail: { icon: 'close-circle', color: Colors.fail },
  unfinished: { icon: 'progress-clock', color: Colors.caution },
};

interface Props {
  outcome: Outcome;
  label: string;
  testID?: string;
}

export const VerdictBadge = memo(function VerdictBadge({ outcome, label, testID = 'tir-badge' }: Props) {
  const { icon, color } = OUTCOME_LOOKS[outcome];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: color }]}>
      <Icon name={icon} size={20} color={Colors.surface} />
      <Text style={styles.label}>{label}</Text>
    </View>
  );
});

export function Caveats({ caveats }: { caveats: string[] }) {
  return caveats.length > 0 && <Text style={styles.caveats}>{caveats.join('\n')}</Text>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: 18,
  },
  label: { flexShrink: 1, fontSize: 16, fontWeight: '700', color: Colors.surface },
  caveats: { fontSize: 14, fontWeight: '600', color: Colors.caution, textAlign: 'center' },
});
