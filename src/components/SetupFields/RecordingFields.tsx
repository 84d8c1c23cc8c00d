import { Text } from 'react-native';
import { Type } from '../../constants/Theme';
import { modeOf } from '../../core/forms/setupForm';
import type { SetupFormState } from '../../hooks/useSetupForm';
import { Choice } from '../Choice';
import { INTERVAL_OPTIONS, RATE_OPTIONS } from '../Choice/options';
import { Field } from '../Field';
import { SwitchRow } from '../SwitchRow';
import { bind } from './bind';

const MODES = [
  ['continuous', 'Continuous'],
  ['single', 'Single'],
] as const;
const STEPS = [...INTERVAL_OPTIONS, ['count', 'N steps']] as const;
const USUAL_STEP_DEG = 30;

export function RecordingFields(state: SetupFormState) {
  const { form, change } = state;
  const isContinuous = modeOf(form) === 'continuous';
  return (
    <>
      {form.typed ? (
        <Text style={Type.detail}>Typed readings are taken one at a time.</Text>
      ) : (
        <Choice label="Mode" options={MODES} value={form.mode} onChange={(mode) => change({ mode })} />
      )}
      {isContinuous ? (
        <>
          <Choice label="Rate" options={RATE_OPTIONS} value={form.rateHz} onChange={(rateHz) => change({ rateHz })} />
          <SwitchRow
            label="Auto-stop after one turn"
            value={form.autoStopTurn}
            onChange={(autoStopTurn) => change({ autoStopTurn })}
          />
        </>
      ) : (
        <>
          <SwitchRow
            label="Stepped angles"
            hint="For a gauge with no tilt sensor, or a vertical shaft"
            value={form.stepping !== 'off'}
            onChange={(isOn) => change({ stepping: isOn ? USUAL_STEP_DEG : 'off' })}
          />
          {form.stepping !== 'off' && (
            <Choice label="Step" options={STEPS} value={form.stepping} onChange={(stepping) => change({ stepping })} />
          )}
          {form.stepping === 'count' && (
            <Field label="Number of steps" inputMode="numeric" {...bind(state, 'stepCount')} />
          )}
        </>
      )}
    </>
  );
}
