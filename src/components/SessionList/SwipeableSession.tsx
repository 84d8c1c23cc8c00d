import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Colors } from '../../constants/Colors';
import type { Session } from '../../core/session';
import { useDeleteSession } from '../../hooks/useDeleteSession';
import { useNavigator } from '../../hooks/useNavigator';
import { Icon } from '../Icon';
import { SessionRow } from '../SessionRow';

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="delete-outline" size={28} color={Colors.surface} />
  </View>
);

export function SwipeableSession({ session }: { session: Session }) {
  const navigation = useNavigator();
  const deleteSession = useDeleteSession();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const route = session.state === 'complete' ? 'SessionReview' : 'Crankshaft';

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={() => {
        // Closed at once, because the list may reuse this row for another session.
        swipeable.current?.close();
        void deleteSession(session);
      }}
    >
      <SessionRow
        session={session}
        onPress={() => !isSwiped.current && navigation.navigate(route, { sessionId: session.id })}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  bin: { width: 110, alignItems: 'center', justifyContent: 'center', backgroundColor: Colors.fail },
});
