import { useRuntime } from '../context/RuntimeContext';
import { newSession, TYPED_ORIGIN, type Session, type SessionSetup } from '../core/session';
import { originOf } from '../services/adapter/link';
import { useNavigator } from './useNavigator';

/** Opens Crankshaft or Record. Record is pushed, so that going back before Start returns to the caller with its state. */
export function useStartSession() {
  const { gauge, sessions, newId, clock } = useRuntime();
  const navigation = useNavigator();

  return async (setup: SessionSetup, isTyped: boolean, like?: Session) => {
    const origin = isTyped ? TYPED_ORIGIN : gauge.activeDevice && originOf(gauge.activeDevice);
    if (!origin) throw new Error('No gauge is connected. Connect a device, or type the readings.');
    if (setup.sheet) {
      const session = newSession(newId(), setup, origin, clock.date());
      await sessions.save(session);
      return navigation.replace('Crankshaft', { sessionId: session.id });
    }
    // A mark is an angle of one sensor. A zero never carries over, since the gauge is set anew.
    const datum = like?.deviceId === origin.deviceId ? { ...like.datum, zeroMm: null } : undefined;
    navigation.push('Record', { setup, origin, datum });
  };
}
