import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import type { Query } from '../../hooks/useQuery';
import { Progress } from '../Progress';
import { FailureMessage } from '../StateMessage';

interface Props<T> {
  query: Query<T>;
  placeholder?: ReactNode;
  children(data: T): ReactNode;
}

/** A query's loading and failed states, then its data. */
export function Loaded<T>({ query: { data, error, progress, retry }, placeholder, children }: Props<T>) {
  if (error !== undefined) return <FailureMessage text="This could not be loaded." detail={error} onRetry={retry} />;
  if (data !== undefined) return children(data);
  return (
    placeholder ?? (
      <View style={styles.waiting}>
        <ActivityIndicator aria-label="Loading" size="large" color={Colors.brand} />
        <Progress done={progress} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: 48 },
});
