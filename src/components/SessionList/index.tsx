import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Shared } from '../../constants/Theme';
import { useRuntime } from '../../context/RuntimeContext';
import type { Session } from '../../core/session';
import { useQuery } from '../../hooks/useQuery';
import { RowPlaceholders } from '../ListRow';
import { Loaded } from '../Loaded';
import { SectionBand } from '../SectionBand';
import { StateMessage } from '../StateMessage';
import { SearchField } from './SearchField';
import { SwipeableSession } from './SwipeableSession';

const PAGE_SIZE = 40;
const FROM_THE_TOP = { disabled: true };

const renderSession = ({ item }: { item: Session }) => <SwipeableSession session={item} />;

/** The saved sessions, newest first, under whatever it is given. */
export function SessionList({ children }: PropsWithChildren) {
  const { sessions } = useRuntime();
  const { bottom } = useSafeAreaInsets();
  const [{ search, limit }, setWanted] = useState({ search: '', limit: PAGE_SIZE });
  const query = useQuery(
    useCallback(async () => ({ search, ...(await sessions.list(search, limit)) }), [sessions, search, limit]),
  );
  const total = query.data?.total ?? 0;
  const isSearching = search !== '' || Boolean(query.data?.search);

  const header = (
    <>
      <View style={Shared.padded}>
        {children}
        {(total > 0 || isSearching) && (
          <SearchField value={search} onChange={(text) => setWanted({ search: text, limit: PAGE_SIZE })} />
        )}
      </View>
      <SectionBand label={isSearching ? 'Matching sessions' : 'Sessions'} count={total} />
    </>
  );
  const empty = (
    <Loaded query={query} placeholder={<RowPlaceholders label="Loading sessions" />}>
      {() =>
        isSearching ? (
          <StateMessage icon="magnify" text="No session matches. Try fewer words." />
        ) : (
          <StateMessage icon="gauge" text="No sessions yet. Connect a device or try the demo." />
        )
      }
    </Loaded>
  );

  return (
    <View style={[Shared.fill, Shared.column]}>
      <FlashList
        data={query.data?.sessions}
        keyExtractor={({ id }) => id}
        renderItem={renderSession}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={{ paddingBottom: bottom }}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => limit < total && setWanted({ search, limit: limit * 2 })}
      />
    </View>
  );
}
