import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { MeasuredSession } from '../../core/analysis/measurement';
import { polarPlot, sampleOnPolar } from '../../core/plot/polarPlot';
import type { Sample } from '../../core/session';
import { useSettings } from '../../hooks/useSettings';
import { useTask } from '../../hooks/useTask';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { INTERVAL_OPTIONS } from '../Choice/options';
import { Plot } from '../Plot';
import { ToolButton } from '../ToolButton';

interface Props {
  run: MeasuredSession;
  selected: Sample | null;
  onSelect(sample: Sample | null): void;
}

export function PolarCard({ run, selected, onSelect }: Props) {
  const { settings } = useRuntime();
  const saving = useTask('Could not save the setting');
  const intervalDeg = useSettings().polarIntervalDeg;
  const [wantsCentred, setCentred] = useState(false);
  const canCentre = run.measurement.runout.offset !== null;
  const centred = wantsCentred && canCentre;
  const spec = { ...run, intervalDeg, centred, selected };

  return (
    <Card
      title="Polar plot"
      hint={centred ? 'With the eccentricity taken out' : undefined}
      accessory={canCentre && <ToolButton label="Centred" isOn={centred} onPress={() => setCentred(!centred)} />}
    >
      <Plot
        label="Polar plot"
        draw={(width) => polarPlot({ ...spec, width })}
        onTap={(at, width) => onSelect(sampleOnPolar({ ...spec, width }, at))}
      />
      {run.measurement.all.degrees.size > 0 && (
        <Choice
          label="Angle interval"
          options={INTERVAL_OPTIONS}
          value={intervalDeg}
          onChange={(polarIntervalDeg) => saving.run(() => settings.update({ polarIntervalDeg }))}
        />
      )}
    </Card>
  );
}
