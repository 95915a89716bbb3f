import type { Conversation } from '@campus/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View, type NativeScrollEvent } from 'react-native';
import { Button } from '@/components/Button/Button';
import { IN_READING_ORDER } from '@/components/PagedList/readingOrder';
import { PhotoViewer } from '@/components/Photo/PhotoViewer';
import { Awaiting } from '@/components/States/States';
import { Txt } from '@/components/Txt/Txt';
import { useMessages, type ChatLine } from '@/hooks/useMessages';
import { useNow } from '@/hooks/useNow';
import { layout } from '@/theme/theme';
import { dayLabel } from '@/utils/times';
import { Bubble } from './Bubble';
import { styles } from './ChatPage.styles';

/** Within this distance of the end, a reader counts as following the chat. */
const NEAR_END = 120;

function Opening({ chat }: { chat: Conversation }): ReactElement {
  const { note, other, listing } = chat;
  const asker = listing.ownerId === other.id ? 'You' : other.displayName;
  return (
    <View style={[layout.panel, styles.opening]}>
      <Txt kind="caption" color="muted">
        {asker} asked to connect{note && ':'}
      </Txt>
      {note && <Txt selectable>{note}</Txt>}
    </View>
  );
}

export function Transcript({ chat }: { chat: Conversation }): ReactElement {
  const now = useNow();
  const { lines, hasOlder, isReady, failure, load } = useMessages(chat.id);
  const list = useRef<FlashListRef<ChatLine>>(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);
  const [leftAt, setLeftAt] = useState<string>();
  const [viewed, setViewed] = useState<string[] | null>(null);
  const last = lines.at(-1);
  const lastSentKey = lines.findLast(({ isMine, unsent }) => isMine && !unsent)?.key;
  const justWrote = last?.unsent?.id;

  function follow(): void {
    isFollowing.current = true;
    setLeftAt(undefined);
    list.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    if (!justWrote) return;
    isFollowing.current = true;
    list.current?.scrollToEnd({ animated: false });
  }, [justWrote]);

  function noteScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isNearEnd = contentSize.height - layoutMeasurement.height - y < NEAR_END;
    // Growing content also moves the end away; only scrolling up means that the reader left it.
    if (isNearEnd || y < lastOffset.current) isFollowing.current = isNearEnd;
    lastOffset.current = y;
    setLeftAt((key) => (isFollowing.current ? undefined : (key ?? last?.key)));
  }

  const keepUp = (): void => void (isFollowing.current && list.current?.scrollToEnd({ animated: false }));

  function renderLine({ item, index }: { item: ChatLine; index: number }): ReactElement {
    const day = dayLabel(item.sentAt, now);
    const previous = lines[index - 1];
    const receipt =
      item.key === lastSentKey ? ((item.seq ?? Infinity) <= chat.otherReadSeq ? 'Seen' : 'Sent') : undefined;
    return (
      <View style={layout.gutters}>
        {(!previous || dayLabel(previous.sentAt, now) !== day) && (
          <Txt kind="caption" color="muted" style={styles.day}>
            {day}
          </Txt>
        )}
        <Bubble
          key={item.key}
          line={item}
          sender={item.isMine ? 'You' : chat.other.displayName}
          receipt={receipt}
          onViewPhoto={(photo) => setViewed([photo])}
        />
      </View>
    );
  }

  if (!isReady && lines.length === 0)
    return (
      <View style={layout.fill}>
        <Awaiting error={failure} onRetry={() => load('newest')} />
      </View>
    );
  return (
    <View role="log" aria-label="Messages" style={layout.fill}>
      <FlashList
        {...IN_READING_ORDER}
        ref={list}
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ kind, photoUrl }) => (photoUrl ? 'photo' : kind)}
        renderItem={renderLine}
        ListHeaderComponent={
          hasOlder ? (
            <Button small tone="link" label="Load earlier messages" onPress={() => load('older')} />
          ) : (
            <Opening chat={chat} />
          )
        }
        contentContainerStyle={styles.transcript}
        initialScrollIndex={lines.length > 0 ? lines.length - 1 : undefined}
        onStartReached={() => load('older')}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        onContentSizeChange={keepUp}
        onLayout={keepUp}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {leftAt !== undefined && leftAt !== last?.key && (
        <Button small icon="arrow-down" label="New messages" onPress={follow} style={styles.newMessages} />
      )}
      {viewed && <PhotoViewer photos={viewed} startAt={0} onClose={() => setViewed(null)} />}
    </View>
  );
}
