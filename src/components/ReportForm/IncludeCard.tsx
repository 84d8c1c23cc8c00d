import { useState } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { ReportDraft } from '../../core/report/report';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useSettings } from '../../hooks/useSettings';
import { useTask } from '../../hooks/useTask';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SwitchRow } from '../SwitchRow';

const PARTS = [
  ['includeLine', 'Include line plot'],
  ['includePolar', 'Include polar plot'],
  ['includeTir', 'Include TIR indicator'],
] as const;

export function IncludeCard({
  draft,
  onChange,
}: {
  draft: ReportDraft;
  onChange(changes: Partial<ReportDraft>): void;
}) {
  const { locator } = useRuntime();
  const { locationInReports } = useSettings();
  const openSettings = useOpenSettings();
  const asking = useTask('Could not use the location');
  const [isDenied, setDenied] = useState(false);

  async function setLocation(isWanted: boolean) {
    onChange({ includeLocation: isWanted });
    const isRefused = isWanted && !(await locator.requestAccess());
    setDenied(isRefused);
    if (isRefused) onChange({ includeLocation: false });
  }

  return (
    <Card title="Contents">
      <View>
        {PARTS.map(([key, label]) => (
          <SwitchRow key={key} label={label} value={draft[key]} onChange={(isOn) => onChange({ [key]: isOn })} />
        ))}
        <SwitchRow
          label="Include location"
          hint={locationInReports ? 'Where this phone is now, as coordinates' : 'Switched off in Settings'}
          value={draft.includeLocation}
          disabled={!locationInReports}
          onChange={(isOn) => asking.run(() => setLocation(isOn))}
        />
      </View>
      {isDenied && (
        <Notice text="Runtrue is not allowed to use the location, so the report has none." actions={[openSettings]} />
      )}
    </Card>
  );
}
