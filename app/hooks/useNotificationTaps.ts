import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from './useRuntime';

/** Turns notifications on, and opens the request or chat that a tapped one is about. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { push } = useRuntime();

  useEffect(() => {
    void push.register();
    return push.onNotification((target) => {
      if (target.screen === 'chat') navigation.navigate('Chat', { id: target.conversationId });
      else navigation.navigate('Tabs', { screen: 'Requests', params: { box: 'incoming' } }, { pop: true });
    });
  }, [push, navigation]);
}
