import type { SheetForm } from '../../core/forms/sheetForm';
import type { SetupFormState } from '../../hooks/useSetupForm';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { Field } from '../Field';
import { sheetChanger } from './bind';

const SENSES = [
  ['plus', 'Plus'],
  ['minus', 'Minus'],
] as const;
const SIDES = [
  ['port', 'Port first'],
  ['starboard', 'Starboard first'],
] as const;
const WARMTH = [
  [null, 'Not noted'],
  ['hot', 'Hot'],
  ['cold', 'Cold'],
] as const;

export function EngineCard({ canCountCranks, ...state }: SetupFormState & { canCountCranks?: boolean }) {
  const { sheet } = state.form;
  const changeSheet = sheetChanger(state);
  return (
    <Card title="Engine">
      {canCountCranks && (
        <Field
          label="Number of cranks"
          inputMode="numeric"
          value={sheet.cranks}
          error={state.errors.cranks}
          onChangeText={(cranks) => changeSheet({ cranks })}
        />
      )}
      <Choice
        label="As the webs open, the gauge reads"
        options={SENSES}
        value={sheet.openingReads}
        onChange={(openingReads) => changeSheet({ openingReads })}
      />
      <Choice
        label="Turning direction: from the bottom, the crankpin passes"
        options={SIDES}
        value={sheet.firstSide}
        onChange={(firstSide) => changeSheet({ firstSide })}
      />
    </Card>
  );
}

export function ConditionsCard(state: SetupFormState) {
  const { conditions } = state.form.sheet;
  const note = (changes: Partial<SheetForm['conditions']>) =>
    sheetChanger(state)({ conditions: { ...conditions, ...changes } });
  return (
    <Card title="Conditions" hint="Optional. They are printed in the report.">
      <Field
        label="Running hours"
        inputMode="numeric"
        value={conditions.runningHours}
        error={state.errors.runningHours}
        onChangeText={(runningHours) => note({ runningHours })}
      />
      <Choice label="Engine" options={WARMTH} value={conditions.engine} onChange={(engine) => note({ engine })} />
      <Field
        label="Draught"
        placeholder="Fore 6.2 m, aft 7.4 m"
        value={conditions.draught}
        error={state.errors.draught}
        onChangeText={(draught) => note({ draught })}
      />
    </Card>
  );
}
