import { useCallback, useState } from 'react';
import { Text, View } from 'react-native';
import { Shared, Type } from '../../constants/Theme';
import { useRuntime } from '../../context/RuntimeContext';
import { runLabel } from '../../core/describe/facts';
import { preferReal, type MeasuringPoint } from '../../core/machine';
import { overlayPlot } from '../../core/plot/overlayPlot';
import { trendPlot } from '../../core/plot/trendPlot';
import type { Breather } from '../../core/slices';
import type { Unit } from '../../core/units';
import { useQuery } from '../../hooks/useQuery';
import { useSettings } from '../../hooks/useSettings';
import { loadMeasured } from '../../services/workflows/measured';
import { Card } from '../Card';
import { CheckBox } from '../CheckBox';
import { Loaded } from '../Loaded';
import { Plot } from '../Plot';

function Overlay({ firstId, secondId, unit }: { firstId: string; secondId: string; unit: Unit }) {
  const runtime = useRuntime();
  const { polarIntervalDeg } = useSettings();
  const load = useCallback(
    (breathe: Breather) => Promise.all([firstId, secondId].map((id) => loadMeasured(runtime, id, breathe))),
    [runtime, firstId, secondId],
  );
  return (
    <Loaded query={useQuery(load)}>
      {(runs) => <Plot label="Two runs overlaid" draw={(width) => overlayPlot(runs, width, unit, polarIntervalDeg)} />}
    </Loaded>
  );
}

export function PointHistory({ point: { name, sessions }, unit }: { point: MeasuringPoint; unit: Unit }) {
  const trend = preferReal(sessions);
  const [chosenIds, setChosenIds] = useState(() => trend.slice(-2).map(({ id }) => id));
  const [first, second] = sessions.filter(({ id }) => chosenIds.includes(id));
  const toggle = (id: string) =>
    setChosenIds(chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds.slice(-1), id]);

  return (
    <>
      <Card title="TIR over time" hint={name}>
        <Plot label="TIR over time" draw={(width) => trendPlot(trend, { width, height: 180 }, unit)} />
      </Card>
      {sessions.length > 1 && (
        <Card title="Two runs overlaid" hint="Tick two runs. Each is drawn about its own mean.">
          {second && <Overlay firstId={first.id} secondId={second.id} unit={unit} />}
          <View>
            {sessions.map((session) => (
              <View key={session.id} style={Shared.row}>
                <CheckBox
                  label={runLabel(session)}
                  isChecked={chosenIds.includes(session.id)}
                  onPress={() => toggle(session.id)}
                />
                <Text style={[Type.body, Shared.fill]}>{runLabel(session)}</Text>
              </View>
            ))}
          </View>
        </Card>
      )}
    </>
  );
}
