import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Shared } from '../../constants/Theme';
import { useRuntime } from '../../context/RuntimeContext';
import { messageOf } from '../../core/text';
import { useOutbox } from '../../hooks/useOutbox';
import { useTask } from '../../hooks/useTask';
import type { SharedFile } from '../../services/output';
import { Footer } from '../Footer';
import { Loaded } from '../Loaded';
import type { Action } from '../PillButton';
import { RoundButton } from '../RoundButton';
import { FailureMessage } from '../StateMessage';
import { useQuery } from '../../hooks/useQuery';

interface Props {
  /** Asked again before each use, since the system may clear its cache at any time. */
  findFile(): Promise<SharedFile>;
  lastAction: Required<Action> & { isMain?: boolean };
}

/** A PDF with the ways to send it. */
export function ReportViewer({ findFile, lastAction }: Props) {
  const { PdfView } = useRuntime();
  const outbox = useOutbox();
  const { run } = useTask('Could not hand over the report');
  const query = useQuery(findFile, 'once');
  const [failure, setFailure] = useState<string | null>(null);
  const onError = useCallback((error: unknown) => setFailure(messageOf(error)), []);
  const handTo = (use: (file: SharedFile) => Promise<void>) => () => run(async () => use(await findFile()));

  return (
    <>
      <View style={Shared.fill}>
        {failure === null ? (
          <Loaded query={query}>{({ uri }) => <PdfView uri={uri} onError={onError} />}</Loaded>
        ) : (
          <FailureMessage text="The PDF could not be shown." detail={failure} onRetry={() => setFailure(null)} />
        )}
      </View>
      <Footer>
        <RoundButton label="Email" icon="email-outline" onPress={handTo(outbox.email)} />
        <RoundButton label="Print" icon="printer-outline" onPress={handTo(outbox.print)} />
        <RoundButton label="Share" icon="share-variant-outline" onPress={handTo(outbox.share)} />
        <RoundButton {...lastAction} />
      </Footer>
    </>
  );
}
