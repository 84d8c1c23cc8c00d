import { useReducer, useState } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useRuntime } from '../../context/RuntimeContext';
import { reportSubject } from '../../core/describe/facts';
import { checkDraft } from '../../core/forms/reportForm';
import type { ReportDraft } from '../../core/report/report';
import type { Session } from '../../core/session';
import type { Breather } from '../../core/slices';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNavigator } from '../../hooks/useNavigator';
import { useTask } from '../../hooks/useTask';
import { draftReducer } from '../../reducers/draftReducer';
import { LOGO_FORMAT, PHOTO_FORMAT } from '../../services/workflows/pictures';
import { generateReport, rememberGauge } from '../../services/workflows/reports';
import { Card } from '../Card';
import { FactList } from '../FactList';
import { Field } from '../Field';
import { Page } from '../Page';
import { PicturePicker } from '../PicturePicker';
import { PillButton } from '../PillButton';
import { Progress } from '../Progress';
import { IncludeCard } from './IncludeCard';
import { NotesCard } from './NotesCard';
import { SignatureField } from './SignatureField';

export function ReportForm({ sessions, initial }: { sessions: Session[]; initial: ReportDraft }) {
  const runtime = useRuntime();
  const navigation = useNavigator();
  const { notify } = useDialogs();
  const generating = useTask('Could not make the report');
  const [draft, dispatch] = useReducer(draftReducer, initial);
  const [wasTried, setTried] = useState(false);
  const { value: checked, errors } = checkDraft(draft);
  useLeaveGuard(draft !== initial);

  const change = (changes: Partial<ReportDraft>) => dispatch({ type: 'changed', changes });
  const bind = (key: 'notes' | 'signedBy' | 'gaugeSerial' | 'gaugeCalibratedOn') => ({
    value: draft[key],
    error: wasTried ? errors[key] : undefined,
    onChangeText: (text: string) => change({ [key]: text }),
  });

  async function generate(breathe: Breather) {
    setTried(true);
    if (!checked) return notify('Check the marked fields.');
    const report = await generateReport(
      runtime,
      sessions.map(({ id }) => id),
      checked,
      breathe,
    );
    await rememberGauge(runtime, report);
    if (checked.includeLocation && !report.position) notify('No position was found in 10 s, so the report has none.');
    if (navigation.isFocused()) navigation.navigate('ReportPreview', { report });
  }

  const footer = (
    <>
      <Progress done={generating.progress} />
      <PillButton grows label="Generate" isBusy={generating.isBusy} onPress={() => generating.run(generate)} />
    </>
  );
  return (
    <Page footer={footer}>
      <Card title="Summary" hint="Filled in for you, with the figures.">
        <FactList facts={reportSubject(sessions)} />
      </Card>
      <Card title="Machine photo">
        <PicturePicker
          noun="Photo"
          hasCamera
          format={PHOTO_FORMAT}
          value={draft.photo}
          onChange={(photo) => change({ photo })}
        />
      </Card>
      <Card title="Logo">
        <PicturePicker noun="Logo" format={LOGO_FORMAT} value={draft.logo} onChange={(logo) => change({ logo })} />
      </Card>
      <IncludeCard draft={draft} onChange={change} />
      <NotesCard {...bind('notes')} onPhrase={(phrase) => dispatch({ type: 'dictated', phrase })} />
      <Card title="Gauge" hint="Optional. Remembered for this device.">
        <Field label="Serial number" autoCapitalize="characters" {...bind('gaugeSerial')} />
        <Field
          label="Calibration date"
          placeholder="YYYY-MM-DD"
          keyboardType="numbers-and-punctuation"
          {...bind('gaugeCalibratedOn')}
        />
      </Card>
      <Card title="Signature">
        <Field label="Signed by" autoCapitalize="words" {...bind('signedBy')} />
        <SignatureField value={draft.signature} onChange={(signature) => change({ signature })} />
      </Card>
    </Page>
  );
}
