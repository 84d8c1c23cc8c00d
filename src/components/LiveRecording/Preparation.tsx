import { useState } from 'react';
import { Limits } from '../../constants/Limits';
import { stationText } from '../../core/describe/facts';
import { useGauge } from '../../hooks/useGauge';
import type { Recording } from '../../services/workflows/Recording';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { STAGE_OPTIONS } from '../Choice/options';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { ToolButton } from '../ToolButton';

/** Before Start: which point this run is of, since Next point only guesses its name, and a way back to a lost gauge. */
export function Preparation({ recording }: { recording: Recording }) {
  const { device, failure, connect } = useGauge();
  const [station, setStation] = useState(recording.setup);
  const [isEditing, setEditing] = useState(false);

  function change(changes: Partial<typeof station>) {
    const changed = { ...station, ...changes };
    setStation(changed);
    recording.setStation(changed.point.trim(), changed.stage);
  }

  return (
    <>
      {recording.usesGauge && device && failure && (
        <Notice text={failure.message} actions={[{ label: 'Reconnect', onPress: () => connect(device) }]} />
      )}
      {(stationText(station) !== '' || isEditing) && (
        <Card
          title={stationText(station) || 'No measuring point'}
          accessory={<ToolButton label={isEditing ? 'Done' : 'Change'} onPress={() => setEditing(!isEditing)} />}
        >
          {isEditing && (
            <>
              <Field
                label="Measuring point"
                value={station.point}
                maxLength={Limits.fieldLength}
                onChangeText={(point) => change({ point })}
              />
              <Choice
                label="Stage"
                options={STAGE_OPTIONS}
                value={station.stage}
                onChange={(stage) => change({ stage })}
              />
            </>
          )}
        </Card>
      )}
    </>
  );
}
