import { Text } from 'react-native';
import { Type } from '../../constants/Theme';
import { crankResults } from '../../core/crankshaft/deflection';
import { turningOrder, type Cell } from '../../core/crankshaft/sheet';
import { positionText, RESULT_LABELS, resultCell, TYPED_NOTE, type ResultKey } from '../../core/crankshaft/sheetText';
import type { CrankSession } from '../../core/session';
import { DataTable } from '../DataTable';

interface Props {
  session: CrankSession;
  showsReadings?: boolean;
  results?: readonly ResultKey[];
  next?: Cell | null;
  onPressCrank?(crank: number): void;
}

export function SheetTable({ session, showsReadings, results = [], next, onPressCrank }: Props) {
  const positions = showsReadings ? turningOrder(session.sheet) : [];
  const cranks = crankResults(session.sheet);
  const rows = cranks.map((crank) => ({
    onPress: onPressCrank && (() => onPressCrank(crank.number)),
    cells: [
      { text: String(crank.number), testID: `crank-${crank.number}` },
      ...positions.map((position) => ({
        text: positionText(crank, position, session),
        isHighlighted: next?.crank === crank.number && next.position === position,
      })),
      ...results.map((key) => ({
        ...resultCell(crank, key, session.sheet, session),
        testID: `crank-${crank.number}-${key}`,
      })),
    ],
  }));
  return (
    <>
      <DataTable headings={['No.', ...positions, ...results.map((key) => RESULT_LABELS[key])]} rows={rows} />
      {showsReadings && cranks.some(({ typed }) => typed.length > 0) && <Text style={Type.caption}>{TYPED_NOTE}</Text>}
    </>
  );
}
