import { useState } from 'react';
import { toggleIndex } from '../../core/analysis/exclusions';
import { extentFigures } from '../../core/describe/figures';
import { exclusionFinding } from '../../core/describe/findings';
import type { Exclusions, Sample } from '../../core/session';
import { joinDetails } from '../../core/text';
import { stationText } from '../../core/describe/facts';
import { useTask } from '../../hooks/useTask';
import type { OpenSession, ReviewedSession } from '../../services/workflows/OpenSession';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';
import { Footer } from '../Footer';
import { LinePlot } from '../LinePlot';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Progress } from '../Progress';
import { SessionFigures } from '../SessionFigures';
import { Tabs } from '../Tabs';
import { AnalysisCards } from './AnalysisCards';
import { ExclusionsCard } from './ExclusionsCard';
import { ExportActions } from './ExportActions';
import { FollowUp } from './FollowUp';
import { PolarCard } from './PolarCard';
import { ReadingsTable } from './ReadingsTable';
import { RecordCards } from './RecordCards';
import { SelectedSample } from './SelectedSample';

const TABS = ['Result', 'Readings'] as const;

export function RunoutReview({ run, open }: { run: ReviewedSession; open: OpenSession }) {
  const { session, measurement } = run;
  const [tab, setTab] = useState<(typeof TABS)[number]>('Result');
  const [selected, setSelected] = useState<Sample | null>(null);
  const excluding = useTask('Could not change the exclusions');
  const exclude = (change: (exclusions: Exclusions) => Exclusions) =>
    excluding.run((breathe) => open.changeExclusions(change, breathe));
  const toggle = ({ index }: Sample) => exclude((exclusions) => toggleIndex(exclusions, index));
  const exclusion = exclusionFinding(run);

  return (
    <>
      <Tabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'Readings' ? (
        <ReadingsTable run={run} onToggle={toggle} />
      ) : (
        <Page>
          <Card title={joinDetails(session.machineId, session.name)} hint={stationText(session) || undefined}>
            <SessionFigures session={session} />
            <FigureRow figures={extentFigures(session)} size={20} />
            {exclusion !== null && <Notice text={exclusion} />}
          </Card>
          <PolarCard run={run} selected={selected} onSelect={setSelected} />
          <Card title="Line plot">
            <LinePlot
              setup={session}
              included={measurement.included}
              excluded={measurement.excluded}
              selected={selected}
              minHeight={220}
              onSelect={setSelected}
            />
          </Card>
          <AnalysisCards run={run} />
          <FollowUp session={session} />
          <ExclusionsCard run={run} onChange={exclude} />
          <RecordCards run={run} />
        </Page>
      )}
      <Footer>
        <Progress done={excluding.progress} />
        {selected && tab === 'Result' && (
          <SelectedSample session={session} sample={selected} onToggle={toggle} onClose={() => setSelected(null)} />
        )}
        <ExportActions run={run} />
      </Footer>
    </>
  );
}
