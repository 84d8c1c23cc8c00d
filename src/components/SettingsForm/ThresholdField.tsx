import { useState } from 'react';
import { lengthAsTyped, parsePositiveLength } from '../../core/forms/fields';
import type { Unit } from '../../core/units';
import { LengthField } from '../LengthField';

interface Props {
  unit: Unit;
  value: number;
  onChange(mm: number): void;
}

export function ThresholdField({ unit, value, onChange }: Props) {
  const [text, setText] = useState(() => lengthAsTyped(value, unit));
  const [beforeEditing, setBeforeEditing] = useState(value);

  function type(typed: string) {
    setText(typed);
    // Otherwise the "1" on the way to a refused "1e3" would stay as the threshold.
    onChange(parsePositiveLength(typed, unit).value ?? beforeEditing);
  }

  return (
    <LengthField
      label="Default threshold"
      unit={unit}
      value={text}
      error={parsePositiveLength(text, unit).error}
      onFocus={() => setBeforeEditing(value)}
      onChangeText={type}
    />
  );
}
