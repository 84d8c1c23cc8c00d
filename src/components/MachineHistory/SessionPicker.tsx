import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { Shared } from '../../constants/Theme';
import { runLabel } from '../../core/describe/facts';
import { groupSessionsByPoint, reportOrder, getLatestSessions } from '../../core/machine';
import { getPointName, type Session } from '../../core/session';
import { joinDetails } from '../../core/text';
import { useNavigator } from '../../hooks/useNavigator';
import { CheckBox } from '../CheckBox';
import { Footer } from '../Footer';
import { PillButton } from '../PillButton';
import { SectionBand } from '../SectionBand';
import { SessionRow } from '../SessionRow';

/** A machine's sessions, of which the ticked ones go into one report. */
export function SessionPicker({ sessions }: { sessions: Session[] }) {
  const navigation = useNavigator();
  const [ticked, setTicked] = useState(() => {
    const latestSessions = groupSessionsByPoint(sessions).flatMap(getLatestSessions);
    return Object.fromEntries((latestSessions.length > 0 ? latestSessions : [sessions[0]]).map(({ id }) => [id, true]));
  });
  const sessionIds = reportOrder(sessions).flatMap(({ id }) => (ticked[id] ? [id] : []));

  const row = (session: Session) => (
    <SessionRow
      session={session}
      accessory={
        <CheckBox
          label={`Report ${joinDetails(getPointName(session), runLabel(session))}`}
          isChecked={ticked[session.id] ?? false}
          onPress={() => setTicked({ ...ticked, [session.id]: !ticked[session.id] })}
        />
      }
      onPress={() => navigation.push('SessionReview', { sessionId: session.id })}
    />
  );
  return (
    <>
      <View style={[Shared.fill, Shared.column]}>
        <SectionBand label="Ticked for the report" count={sessionIds.length} />
        <FlashList
          data={sessions}
          extraData={ticked}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => row(item)}
        />
      </View>
      <Footer>
        <PillButton
          grows
          label="Create Report"
          disabled={sessionIds.length === 0}
          onPress={() => navigation.navigate('ReportBuilder', { sessionIds })}
        />
      </Footer>
    </>
  );
}
