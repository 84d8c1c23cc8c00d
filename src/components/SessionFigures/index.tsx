import { StyleSheet, Text, View } from 'react-native';
import { Shared, Type } from '../../constants/Theme';
import { verdictOf } from '../../core/analysis/verdict';
import { limitText, spreadFigures, tirFigure } from '../../core/describe/figures';
import type { Session } from '../../core/session';
import { FigureRow } from '../FigureRow';
import { Caveats, VerdictBadge } from '../VerdictBadge';

/** TIR with its verdict and what that rests on, then Max, Min and Avg. */
export function SessionFigures({ session, spreadSize }: { session: Session; spreadSize?: number }) {
  const verdict = verdictOf(session);
  return (
    <>
      <View style={styles.headline}>
        <View style={Shared.fill}>
          <FigureRow figures={[tirFigure(session)]} />
        </View>
        <View style={styles.verdict}>
          {verdict && <VerdictBadge outcome={verdict.outcome} label={verdict.label} />}
          <Text style={styles.limit}>Limit {limitText(session)}</Text>
        </View>
      </View>
      <Caveats caveats={verdict?.caveats ?? []} />
      <FigureRow figures={spreadFigures(session)} size={spreadSize} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center' },
  verdict: { flex: 2, alignItems: 'center', gap: 2 },
  limit: { ...Type.detail, textAlign: 'center' },
});
