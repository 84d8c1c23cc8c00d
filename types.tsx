import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Session } from './src/core/session';
import type { RecordingPlan } from './src/services/workflows/Recording';
import type { GeneratedReport } from './src/services/workflows/reports';

export type Routes = {
  Home: undefined;
  ConnectDevice: undefined;
  Monitor: undefined;
  /** `like` is a session whose setup and 0° mark are taken over. */
  SessionSetup: { name?: string; like?: Session; scannedId?: string } | undefined;
  QrScanner: undefined;
  Record: RecordingPlan;
  Crankshaft: { sessionId: string };
  SessionReview: { sessionId: string };
  EditDetails: { session: Session };
  Machine: { machineId: string };
  ReportBuilder: { sessionIds: string[] };
  ReportPreview: { report: GeneratedReport };
  SavedReport: { id: string; pdfPath: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof Routes> = NativeStackScreenProps<Routes, Route>;
export type Navigator = NativeStackNavigationProp<Routes>;
