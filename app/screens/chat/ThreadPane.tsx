import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/display/usePalette';
import { useThreadOrder } from '../../hooks/chat/useThreadOrder';
import { space } from '../../utils/theme';
import { ThreadHeading } from './ThreadHeading';
import { ThreadView } from './ThreadView';

/** A thread beside the list, on a wide screen. */
export function ThreadPane({ threadId }: { threadId: string }): ReactElement {
  const { surface, border } = usePalette();
  const { subject, order } = useThreadOrder(threadId);
  return (
    <>
      <View style={[styles.heading, { backgroundColor: surface, borderColor: border }]}>
        {subject && <ThreadHeading thread={subject} customerPhone={order?.customer_phone ?? null} />}
      </View>
      <ThreadView threadId={threadId} isShown={useIsFocused()} order={order} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
});
