import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

/** Nothing until long work has told how far it is. */
export function Progress({ done }: { done?: number | null }) {
  if (!done) return null;
  return (
    <View style={styles.track}>
      <ProgressBar aria-label="Progress" animatedValue={done} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: '100%', height: 4 },
});
