import { ratingClosesAt, type Conversation } from '@campus/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { FactLine } from '@/components/Listings/FactLine';
import { ListingStrip } from '@/components/Listings/ListingStrip';
import { Txt } from '@/components/Txt/Txt';
import { useDealActions } from '@/hooks/useDealActions';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/hooks/useRuntime';
import { layout } from '@/theme/theme';
import { counted, momentLabel, timeLeftLabel } from '@/utils/times';
import { styles } from './ChatPage.styles';

function Banner({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.banner}>
      <Txt kind="small" aria-live="polite" style={styles.bannerText}>
        {text}
      </Txt>
      {children}
    </View>
  );
}

/** Where the deal stands, and this member's next step. */
function DealBanner({ chat, now }: { chat: Conversation; now: number }): ReactElement | null {
  const navigation = useNavigation();
  const { markDone, takeBack } = useDealActions();
  const { id, other, dealDoneBy, dealCompletedAt, myReview } = chat;

  if (dealCompletedAt) {
    const closesAt = ratingClosesAt(dealCompletedAt);
    const given = myReview && `You gave ${counted(myReview.stars, 'star')}.`;
    if (closesAt <= now) return <Banner text={`Deal done. ${given ?? 'The time to rate has passed.'}`} />;
    return (
      <Banner text={`Deal done. ${given ?? `${timeLeftLabel(closesAt, now)} to rate.`}`}>
        <Button
          small
          tone={myReview ? 'outline' : 'primary'}
          label={myReview ? 'Edit rating' : 'Rate'}
          onPress={() => navigation.navigate('Rate', { id })}
        />
      </Banner>
    );
  }
  if (!chat.dealOpen || dealDoneBy.length === 0) return null;
  return dealDoneBy.includes(other.id) ? (
    <Banner text={`${other.displayName} marked the deal done.`}>
      <Button small label="Confirm" onPress={() => markDone(chat)} />
    </Banner>
  ) : (
    <Banner text={`Waiting for ${other.displayName} to confirm.`}>
      <Button small tone="outline" label="Take back" onPress={() => takeBack(chat)} />
    </Banner>
  );
}

/** What is pinned above the messages: the listings, the meet-up and the deal's actions. */
export function DealPanel({ chat }: { chat: Conversation }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { markDone, toggleHold } = useDealActions();
  const { id, listing, offeredListing, meetup, held, closed, dealOpen } = chat;
  const canHold = listing.ownerId === useAccount().id && dealOpen && (held || listing.status === 'active');

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" style={[styles.panel, layout.ruled]}>
        <View style={styles.pinned}>
          <View style={layout.row}>
            <View style={layout.fill}>
              <ListingStrip listing={listing} />
            </View>
            {offeredListing && (
              <View style={layout.fill}>
                <ListingStrip listing={offeredListing} caption="In trade" />
              </View>
            )}
          </View>
          {meetup && (
            <FactLine icon="calendar-outline" text={`${momentLabel(meetup.at, now)} · ${meetup.place}`} />
          )}
          {!closed && (
            <View style={layout.wrap}>
              <Button
                small
                tone="outline"
                icon="calendar-outline"
                label="Meet-up"
                onPress={() => navigation.navigate('Meetup', { id })}
              />
              {canHold && (
                <Button
                  small
                  tone="outline"
                  label={held ? 'Release' : 'Hold'}
                  onPress={() => toggleHold(chat)}
                />
              )}
              {dealOpen && chat.dealDoneBy.length === 0 && (
                <Button
                  small
                  tone="outline"
                  icon="checkmark"
                  label="Mark deal done"
                  onPress={() => markDone(chat)}
                />
              )}
            </View>
          )}
        </View>
      </ScrollView>
      <DealBanner chat={chat} now={now} />
    </>
  );
}
