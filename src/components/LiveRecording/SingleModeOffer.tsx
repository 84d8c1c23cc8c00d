import { useWatch } from '../../hooks/useWatch';
import type { Recording } from '../../services/workflows/Recording';
import { Notice } from '../Notice';

export function SingleModeOffer({ recording }: { recording: Recording }) {
  const needsSingleMode = useWatch(recording.changed, () => recording.needsSingleMode);
  if (!needsSingleMode) return null;
  return (
    <Notice
      text="This gauge sends only when pressed, so choose single mode."
      actions={[{ label: 'Use Single Mode', onPress: () => recording.switchToSingleMode() }]}
    />
  );
}
