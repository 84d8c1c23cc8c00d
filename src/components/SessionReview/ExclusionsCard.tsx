import { useState } from 'react';
import { Text, View } from 'react-native';
import { Shared, Type } from '../../constants/Theme';
import type { MeasuredSession } from '../../core/analysis/measurement';
import { arcText } from '../../core/describe/findings';
import { FormCheck, parseWhole, type FieldErrors } from '../../core/forms/fields';
import type { Arc, Exclusions } from '../../core/session';
import { countOf } from '../../core/text';
import { Card } from '../Card';
import { Field } from '../Field';
import { PillButton } from '../PillButton';

interface Props {
  run: MeasuredSession;
  onChange(change: (exclusions: Exclusions) => Exclusions): void;
}

const BLANK = { from: '', to: '' };

function ArcForm({ onArc }: { onArc(arc: Arc): void }) {
  const [typed, setTyped] = useState(BLANK);
  const [errors, setErrors] = useState<FieldErrors>({});

  function submit() {
    const check = new FormCheck();
    const [fromDeg, toDeg] = (['from', 'to'] as const).map((end) =>
      check.number(end, parseWhole(typed[end].replace('°', ''), 0, 359)),
    );
    const checked = check.result({ fromDeg, toDeg });
    setErrors(checked.errors);
    if (!checked.value) return;
    setTyped(BLANK);
    onArc(checked.value);
  }

  const field = (end: keyof typeof BLANK, label: string) => (
    <Field
      grows
      label={label}
      inputMode="numeric"
      value={typed[end]}
      error={errors[end]}
      onChangeText={(text) => setTyped({ ...typed, [end]: text })}
    />
  );
  return (
    <>
      <View style={Shared.fields}>
        {field('from', 'From angle')}
        {field('to', 'To angle')}
      </View>
      <PillButton mode="outlined" label="Exclude Range" onPress={submit} />
    </>
  );
}

export function ExclusionsCard({ run: { session, measurement }, onChange }: Props) {
  const { indexes, arcs } = session.exclusions;
  const without = (arc: Arc, others: Arc[]) => others.filter((other) => arcText(other) !== arcText(arc));
  const entry = (text: string, change: (exclusions: Exclusions) => Exclusions) => (
    <View key={text} style={Shared.row}>
      <Text style={[Type.body, Shared.fill]}>{text}</Text>
      <PillButton mode="text" label="Include Again" onPress={() => onChange(change)} />
    </View>
  );

  return (
    <Card
      title="Exclusions"
      hint="Leave out a keyway or a bump: tap a reading on a plot, or give a range. Nothing is erased."
    >
      {arcs.map((arc) => entry(arcText(arc), (all) => ({ ...all, arcs: without(arc, all.arcs) })))}
      {indexes.length > 0 && entry(countOf(indexes.length, 'single reading'), (all) => ({ ...all, indexes: [] }))}
      {measurement.all.degrees.size > 0 && (
        <ArcForm onArc={(arc) => onChange((all) => ({ ...all, arcs: [...without(arc, all.arcs), arc] }))} />
      )}
    </Card>
  );
}
