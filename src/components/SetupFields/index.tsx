import { useState } from 'react';
import type { Session } from '../../core/session';
import type { SetupFormState } from '../../hooks/useSetupForm';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { PillButton } from '../PillButton';
import { SourceCard } from '../SourceCard';
import { SwitchRow } from '../SwitchRow';
import { ConditionsCard, EngineCard } from './EngineCards';
import { LastSetupOffer } from './LastSetupOffer';
import { LimitsCard } from './LimitsCard';
import { NameFields, PeopleFields, StationFields } from './DetailFields';
import { RecordingFields } from './RecordingFields';

const JOBS = [
  ['runout', 'Runout'],
  ['crankshaft', 'Crankshaft'],
] as const;

export function NewSessionFields({ onReuse, ...state }: SetupFormState & { onReuse?(session: Session): void }) {
  const { form, change } = state;
  const [wantsStation, setWantsStation] = useState(false);
  if (!wantsStation && (form.point !== '' || form.stage !== null)) setWantsStation(true);

  return (
    <>
      <SourceCard>
        <SwitchRow label="Type the readings" value={form.typed} onChange={(typed) => change({ typed })} />
      </SourceCard>
      <Card title="Session">
        <NameFields {...state} canScan />
        {onReuse && <LastSetupOffer machineId={form.machineId} onReuse={onReuse} />}
        <PeopleFields {...state} />
        {wantsStation ? (
          <StationFields {...state} />
        ) : (
          <PillButton mode="text" icon="plus" label="Add measuring point" onPress={() => setWantsStation(true)} />
        )}
      </Card>
      <Card title="Recording">
        <Choice label="Job" options={JOBS} value={form.job} onChange={(job) => change({ job })} />
        {form.job === 'runout' && <RecordingFields {...state} />}
      </Card>
      {form.job === 'crankshaft' && <EngineCard {...state} canCountCranks />}
      <LimitsCard {...state} />
      {form.job === 'crankshaft' && <ConditionsCard {...state} />}
    </>
  );
}

export function SavedSessionFields(state: SetupFormState) {
  const isCrankshaft = state.form.job === 'crankshaft';
  return (
    <>
      <Card title="Session">
        <NameFields {...state} />
        <PeopleFields {...state} />
        <StationFields {...state} />
      </Card>
      {isCrankshaft && <EngineCard {...state} />}
      <LimitsCard {...state} />
      {isCrankshaft && <ConditionsCard {...state} />}
    </>
  );
}
