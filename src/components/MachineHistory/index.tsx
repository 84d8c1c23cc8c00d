import { useState } from 'react';
import { commonDisplay, groupSessionsByPoint } from '../../core/machine';
import type { Session } from '../../core/session';
import { countOf } from '../../core/text';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { UNIT_OPTIONS } from '../Choice/options';
import { Page } from '../Page';
import { PillButton } from '../PillButton';
import { Tabs } from '../Tabs';
import { PointHistory } from './PointHistory';
import { PointSummary } from './PointSummary';
import { SessionPicker } from './SessionPicker';

const TABS = ['Points', 'Sessions'] as const;

/** `sessions` are one machine's, newest first. */
export function MachineHistory({ sessions }: { sessions: Session[] }) {
  const points = groupSessionsByPoint(sessions);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Points');
  const [unit, setUnit] = useState(sessions[0].unit);
  const [pointKey, setPointKey] = useState<string | null>(null);
  if (points.length === 0) return <SessionPicker sessions={sessions} />;

  const display = commonDisplay(sessions, unit);
  const point = points.find(({ key }) => key === pointKey) ?? points[0];
  return (
    <>
      <Tabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'Sessions' ? (
        <SessionPicker sessions={sessions} />
      ) : (
        <Page footer={<PillButton grows label="Choose Sessions to Report" onPress={() => setTab('Sessions')} />}>
          <Card
            title={sessions[0].machineId}
            hint={`The latest run of each stage at ${countOf(points.length, 'point')}`}
          >
            {points.map((each) => (
              <PointSummary key={each.key} point={each} display={display} />
            ))}
            <Choice label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
          </Card>
          {points.length > 1 && (
            <Card>
              <Choice
                label="Point to look at"
                options={points.map(({ key, name }) => [key, name] as const)}
                value={point.key}
                onChange={setPointKey}
              />
            </Card>
          )}
          <PointHistory key={point.key} point={point} unit={unit} />
        </Page>
      )}
    </>
  );
}
