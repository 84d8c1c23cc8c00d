import type { ScreenProps } from '../../types';
import { QrScanner } from '../components/QrScanner';

export function QrScannerScreen({ navigation }: ScreenProps<'QrScanner'>) {
  return (
    <QrScanner
      onScanned={(scannedId) => navigation.popTo('SessionSetup', { scannedId }, { merge: true })}
      onCancel={navigation.goBack}
    />
  );
}
