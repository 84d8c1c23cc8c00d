import { StyleSheet, Text, View } from 'react-native';
import { Shared, Type } from '../../constants/Theme';
import { POSITION_NAMES, type Cell } from '../../core/crankshaft/sheet';
import { crankDiagram } from '../../core/plot/crankDiagram';
import type { SheetJob } from '../../services/workflows/SheetJob';
import { Card } from '../Card';
import { DrawingView } from '../DrawingView';
import { LiveValue } from '../LiveValue';
import { TypedEntry } from '../TypedEntry';
import { RetakeButton } from './RetakeButton';

const DIAGRAM_SIDE = 140;

function instruction({ position }: Cell) {
  const where = `${position}, ${POSITION_NAMES[position]}`;
  return position === 'X'
    ? `Fit the gauge with the pin at ${where}. This reading is the zero.`
    : `Turn the pin to ${where}.`;
}

export function NextPosition({ job, next }: { job: SheetJob; next: Cell | null }) {
  const { session } = job;
  return (
    <Card>
      <View style={Shared.row}>
        <View style={styles.diagram}>
          <DrawingView
            drawing={crankDiagram(session.sheet, next?.position ?? null, DIAGRAM_SIDE)}
            label="Crankpin position"
          />
          <Text style={Type.caption}>Looking forward</Text>
        </View>
        <View style={styles.words}>
          <Text role="heading" style={Type.title}>
            {next ? `Next: crank ${next.crank}, ${next.position}` : 'The sheet is full'}
          </Text>
          <Text style={Type.detail}>{next ? instruction(next) : 'Tap Finish, or a crank to take it again.'}</Text>
          {job.usesGauge && <LiveValue job={job} setup={session} />}
        </View>
      </View>
      {job.takesSingles && (
        <TypedEntry
          unit={session.unit}
          autoFocus={session.source === 'typed'}
          onReading={(mm) => job.typeReading(mm)}
        />
      )}
      {next && next.position !== 'X' && (
        <RetakeButton job={job} crank={next.crank} label={`Restart Crank ${next.crank}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: 'center' },
  words: { flex: 1, gap: 4 },
});
