import { memo } from 'react';
import { Text } from 'react-native';
import { Type } from '../../constants/Theme';
import type { MeasuredSession } from '../../core/analysis/measurement';
import { capabilityOf } from '../../core/analysis/sizeLimits';
import { capabilityFigures, runoutFigures, type Figure } from '../../core/describe/figures';
import { hasRunoutToTell, runoutFinding } from '../../core/describe/findings';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';

const inThrees = (figures: Figure[]) =>
  [figures.slice(0, 3), figures.slice(3)]
    .filter((row) => row.length > 0)
    .map((row) => <FigureRow key={row[0].id} figures={row} size={26} />);

export const AnalysisCards = memo(function AnalysisCards({ run }: { run: MeasuredSession }) {
  const { session, measurement } = run;
  return (
    <>
      {session.sizeLimits && (
        <Card title="Size limits" hint={`n = ${session.includedCount}`}>
          {inThrees(capabilityFigures(capabilityOf(measurement.included, session.sizeLimits), session))}
        </Card>
      )}
      {hasRunoutToTell(run) && (
        <Card title="Analysis">
          <Text style={Type.body}>{runoutFinding(measurement.runout, session)}</Text>
          {inThrees(runoutFigures(measurement.runout, session))}
        </Card>
      )}
    </>
  );
});
