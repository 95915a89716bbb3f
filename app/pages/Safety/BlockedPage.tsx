import type { Person } from '@campus/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { PagedList } from '@/components/PagedList/PagedList';
import { PersonSummary } from '@/components/People/People';
import { Screen } from '@/components/Screen/Screen';
import { EmptyNotice } from '@/components/States/States';
import { attempt } from '@/hooks/useAttempt';
import { itemsOf } from '@/storage/cache/base';
import { safetyEndpoints } from '@/storage/cache/safetyEndpoints';
import { layout } from '@/theme/theme';

export function BlockedPage(): ReactElement {
  const query = safetyEndpoints.useBlockedInfiniteQuery();
  const [unblock] = safetyEndpoints.useUnblockMutation();

  const renderPerson = (person: Person): ReactElement => (
    <View key={person.id} style={[layout.listRow, layout.ruled]}>
      <PersonSummary person={person} />
      <Button
        small
        tone="outline"
        label="Unblock"
        aria-label={`Unblock ${person.displayName}`}
        onPress={() => attempt(unblock(person.id))}
      />
    </View>
  );
  const empty = (
    <EmptyNotice
      icon="ban-outline"
      text="You haven’t blocked anyone. You can do so from a profile, request or chat."
    />
  );
  return (
    <Screen title="Blocked">
      <PagedList query={query} items={itemsOf(query.currentData)} renderItem={renderPerson} empty={empty} />
    </Screen>
  );
}
