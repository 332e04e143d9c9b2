import { useLayoutEffect, type ReactElement } from 'react';
import { useThreadOrder } from '../hooks/chat/useThreadOrder';
import { useIsWide } from '../hooks/display/useIsWide';
import type { ScreenProps } from '../navigation/types';
import { ThreadHeading } from './chat/ThreadHeading';
import { ThreadPane } from './chat/ThreadPane';

export default function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactElement {
  const { threadId } = route.params;
  // From a browser's address it comes as text.
  const hitSeq = Number(route.params.hitSeq) || undefined;
  const { subject, order } = useThreadOrder(threadId);

  useLayoutEffect(() => {
    if (subject) navigation.setOptions({ headerTitle: () => <ThreadHeading thread={subject} order={order} /> });
  }, [navigation, subject, order]);

  return <ThreadPane threadId={threadId} hitSeq={hitSeq} order={order} showsOrder={useIsWide() && subject !== undefined} />;
}
