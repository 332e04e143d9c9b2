import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useThreadOrder } from '../hooks/chat/useThreadOrder';
import type { ScreenProps } from '../navigation/types';
import { ThreadHeading } from './chat/ThreadHeading';
import { ThreadView } from './chat/ThreadView';

export default function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactElement {
  const { threadId } = route.params;
  const { subject, order } = useThreadOrder(threadId);
  const customerPhone = order?.customer_phone ?? null;

  useLayoutEffect(() => {
    if (subject) navigation.setOptions({ headerTitle: () => <ThreadHeading thread={subject} customerPhone={customerPhone} /> });
  }, [navigation, subject, customerPhone]);

  return <ThreadView threadId={threadId} isShown={useIsFocused()} order={order} />;
}
