import { conditionsText } from '../crankshaft/sheetText';
import { formatMoment, formatZonedMoment } from '../dates';
import { isDemo, STAGE_LABELS, type Datum, type Session, type SessionDetails, type Source } from '../session';
import { countOf, joinDetails } from '../text';
import { formatExact, type Display } from '../units';

export type Fact = [label: string, text: string];

export const SOURCE_LABELS: Record<Source, string> = { ble: 'Bluetooth', wifi: 'Wi-Fi', demo: 'Simulated', typed: '' };

export const stationText = ({ point, stage }: SessionDetails) => joinDetails(point, stage && STAGE_LABELS[stage]);

/** Tells one run of a point from its others. */
export const runLabel = (session: Session) =>
  joinDetails(session.stage && STAGE_LABELS[session.stage], formatMoment(session.startedAt), isDemo(session) && 'DEMO');

export const datumText = ({ zeroMm, markDeg, reversed }: Datum, display: Display) =>
  joinDetails(
    zeroMm !== null && `Zeroed at ${formatExact(zeroMm, display)} ${display.unit}`,
    markDeg !== null && `0° mark at sensor ${markDeg}°`,
    reversed && 'Sign reversed',
  );

function methodText({ sheet, mode, rateHz, steps, endReason }: Session) {
  if (sheet) {
    return joinDetails(
      countOf(sheet.readings.length, 'crank'),
      `Turned ${sheet.firstSide} side first`,
      `Gauge reads ${sheet.openingReads} as the webs open`,
    );
  }
  if (mode === 'single') return joinDetails('Single readings', steps !== null && `${steps} equal steps`);
  return joinDetails(`Continuous at ${rateHz} Hz`, endReason === 'turn' && 'Stopped after one turn');
}

export const withText = (facts: Fact[]) => facts.filter(([, text]) => text !== '');

/** What the screen and the PDF both say about how a session was taken. */
export const sessionFacts = (session: Session) =>
  withText([
    ['Machine ID', session.machineId],
    ['Session', session.name],
    ['Point', stationText(session)],
    ['Operator', session.operator],
    ['Company', session.company],
    ['Measured', formatZonedMoment(session.startedAt)],
    [
      'Source',
      joinDetails(
        session.deviceName,
        SOURCE_LABELS[session.source],
        session.channel && `Channel ${session.channel}`,
        session.gaugeUnit && `Unit confirmed as ${session.gaugeUnit}`,
      ),
    ],
    ['Method', methodText(session)],
    ['Datum', datumText(session.datum, session)],
    ['Conditions', session.sheet ? conditionsText(session.sheet) : ''],
  ]);

export const reportSubject = (sessions: Session[]): Fact[] =>
  sessions.length === 1
    ? sessionFacts(sessions[0])
    : [
        ['Machine ID', sessions[0].machineId],
        ['Sessions', String(sessions.length)],
      ];
