import { isSingleRunout, usesSizeLimits, usesThreshold } from '../../core/forms/setupForm';
import type { SetupFormState } from '../../hooks/useSetupForm';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { DECIMALS_OPTIONS, UNIT_OPTIONS } from '../Choice/options';
import { LengthField } from '../LengthField';
import { SwitchRow } from '../SwitchRow';
import { bind } from './bind';
import { CrankLimitFields } from './CrankLimitFields';

export function LimitsCard(state: SetupFormState) {
  const { form, change } = state;
  const { unit } = form;
  return (
    <Card title="Unit and limits">
      <Choice label="Unit" options={UNIT_OPTIONS} value={unit} onChange={(chosen) => change({ unit: chosen })} />
      <Choice
        label="Decimals"
        options={DECIMALS_OPTIONS}
        value={form.decimals}
        onChange={(decimals) => change({ decimals })}
      />
      {isSingleRunout(form) && (
        <SwitchRow
          label="Size limits"
          hint="Judge each reading, for a batch of parts"
          value={form.hasSizeLimits}
          onChange={(hasSizeLimits) => change({ hasSizeLimits })}
        />
      )}
      {usesThreshold(form) && <LengthField label="TIR threshold" unit={unit} {...bind(state, 'threshold')} />}
      {usesSizeLimits(form) && (
        <>
          <LengthField isSigned label="Lower limit" unit={unit} {...bind(state, 'lower')} />
          <LengthField isSigned label="Upper limit" unit={unit} {...bind(state, 'upper')} />
        </>
      )}
      {form.job === 'crankshaft' && <CrankLimitFields {...state} />}
    </Card>
  );
}
