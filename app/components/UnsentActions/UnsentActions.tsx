import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline, useRuntime } from '@/hooks/useRuntime';
import type { QueueItem } from '@/storage/queue/writes';
import { layout } from '@/theme/theme';
import { askToConfirm } from '@/utils/prompts';
import { Button } from '../Button/Button';
import { Problem, Txt } from '../Txt/Txt';

/** Why a queued item hasn't gone, with Retry and Discard. */
export function UnsentActions({ item }: { item: QueueItem }): ReactElement {
  const { queue } = useRuntime();
  const isOffline = useIsOffline();

  async function discard(): Promise<void> {
    if (await askToConfirm('Discard this?', 'It won’t be sent.', 'Discard')) await queue.discard(item);
  }

  return (
    <View>
      {item.refusal ? (
        <Problem>{`Not sent. ${item.refusal.message}`}</Problem>
      ) : (
        <Txt kind="small" color="muted">
          {isOffline ? 'Unsent. It goes when you reconnect.' : 'Unsent. Still trying…'}
        </Txt>
      )}
      <View style={layout.wrap}>
        <Button small tone="outline" label="Retry" onPress={() => queue.retry(item.id)} />
        <Button small tone="danger" label="Discard" onPress={discard} />
      </View>
    </View>
  );
}
