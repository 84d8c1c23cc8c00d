import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Shared } from '../../constants/Theme';
import { useRuntime } from '../../context/RuntimeContext';
import { useNavigator } from '../../hooks/useNavigator';
import { useOutbox } from '../../hooks/useOutbox';
import { useTask } from '../../hooks/useTask';
import { DEMO_DEVICE } from '../../services/adapter/link';
import { exportDatabase } from '../../services/workflows/exports';
import { Icon } from '../Icon';
import type { Action } from '../PillButton';
import { Touchable } from '../Touchable';

function Tile({ label, icon, isBusy, onPress }: Required<Action> & { isBusy?: boolean }) {
  return (
    <Touchable aria-label={label} style={styles.tile} onPress={onPress}>
      <View style={[styles.face, Shared.shadow]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={Colors.brand} />
        ) : (
          <Icon name={icon} size={34} color={Colors.brand} />
        )}
      </View>
      <Text style={styles.caption} maxFontSizeMultiplier={1.15}>
        {label.replace(' ', '\n')}
      </Text>
    </Touchable>
  );
}

export function HomeTiles() {
  const runtime = useRuntime();
  const navigation = useNavigator();
  const outbox = useOutbox();
  const exporting = useTask('Could not export the database');

  async function runDemo() {
    if (await runtime.gauge.connect(DEMO_DEVICE)) navigation.navigate('SessionSetup', { name: 'Demo run' });
  }

  return (
    <View style={styles.row}>
      <Tile label="New Session" icon="plus-circle-outline" onPress={() => navigation.navigate('SessionSetup')} />
      <Tile label="Connect Device" icon="access-point" onPress={() => navigation.navigate('ConnectDevice')} />
      <Tile label="Run Demo" icon="play-circle-outline" onPress={runDemo} />
      <Tile
        label="Export Database"
        icon="database-export-outline"
        isBusy={exporting.isBusy}
        onPress={() => exporting.run(async () => outbox.email(await exportDatabase(runtime)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  tile: { flex: 1, gap: 6, alignItems: 'stretch', justifyContent: 'flex-start' },
  face: {
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: Colors.surface,
  },
  caption: { fontSize: 14, fontWeight: '500', color: Colors.text, textAlign: 'center' },
});
