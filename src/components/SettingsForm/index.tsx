import { useCallback, useState, type PropsWithChildren } from 'react';
import { Text, View } from 'react-native';
import { Type } from '../../constants/Theme';
import { useDialogs } from '../../context/DialogsContext';
import { useRuntime } from '../../context/RuntimeContext';
import { parseText } from '../../core/forms/fields';
import type { Settings } from '../../core/settings';
import { messageOf } from '../../core/text';
import { useQuery } from '../../hooks/useQuery';
import { useSettings } from '../../hooks/useSettings';
import { loadLogo, LOGO_FORMAT, saveLogo } from '../../services/workflows/pictures';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { DECIMALS_OPTIONS, INTERVAL_OPTIONS, RATE_OPTIONS, UNIT_OPTIONS } from '../Choice/options';
import { Field } from '../Field';
import { PicturePicker } from '../PicturePicker';
import { SwitchRow } from '../SwitchRow';
import { ThresholdField } from './ThresholdField';

function Group({ title, hint, children }: PropsWithChildren<{ title: string; hint: string }>) {
  return (
    <>
      <View>
        <Text role="heading" style={Type.title}>
          {title}
        </Text>
        <Text style={Type.detail}>{hint}</Text>
      </View>
      <Card>{children}</Card>
    </>
  );
}

/** Each change is saved as it is made. */
export function SettingsForm() {
  const runtime = useRuntime();
  const settings = useSettings();
  const { notify } = useDialogs();
  const { logoPath } = settings;
  const { data: logo = null } = useQuery(useCallback(() => loadLogo(runtime, logoPath), [runtime, logoPath]));
  const [company, setCompany] = useState(settings.company);

  const save = (changes: Partial<Settings>) =>
    runtime.settings.update(changes).catch((error) => notify(`The setting was not saved. ${messageOf(error)}`));
  const bind = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]) => void save({ [key]: value }),
  });
  function typeCompany(text: string) {
    setCompany(text);
    const { value } = parseText(text);
    if (value !== undefined) void save({ company: value });
  }

  return (
    <>
      <Group title="Readings" hint="How new sessions show their values.">
        <Choice label="Unit" options={UNIT_OPTIONS} {...bind('unit')} />
        <Choice label="Decimals" options={DECIMALS_OPTIONS} {...bind('decimals')} />
      </Group>
      <Group title="Recording" hint="What Session Setup starts with.">
        <Choice label="Default rate" options={RATE_OPTIONS} {...bind('defaultRateHz')} />
        <ThresholdField key={settings.unit} unit={settings.unit} {...bind('defaultThresholdMm')} />
      </Group>
      <Group title="Plots and reports" hint="What your customer sees.">
        <Choice label="Polar angle interval" options={INTERVAL_OPTIONS} {...bind('polarIntervalDeg')} />
        <Field
          label="Company name"
          autoCapitalize="words"
          value={company}
          error={parseText(company).error}
          onChangeText={typeCompany}
        />
        <Text style={Type.detail}>Default logo</Text>
        <PicturePicker
          noun="Logo"
          format={LOGO_FORMAT}
          value={logo}
          onChange={(picture) => saveLogo(runtime, picture)}
        />
        <SwitchRow
          label="Location in reports"
          hint="Lets you add coordinates to a report"
          {...bind('locationInReports')}
        />
      </Group>
    </>
  );
}
