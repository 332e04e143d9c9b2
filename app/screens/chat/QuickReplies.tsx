import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionChip } from '../../components/ActionChip';
import { useIsWide } from '../../hooks/display/useIsWide';
import { space } from '../../utils/theme';
import type { QuickReply } from './quickRepliesFor';

interface QuickRepliesProps {
  replies: readonly QuickReply[];
  isDisabled: boolean;
  onSend: (text: string) => void;
}

export function QuickReplies({ replies, isDisabled, onSend }: QuickRepliesProps): ReactElement | null {
  const { t } = useTranslation();
  // A mouse cannot swipe, so a wide screen wraps them.
  const isWide = useIsWide();
  if (replies.length === 0) return null;
  return (
    <ScrollView
      horizontal={!isWide}
      role="group"
      // With its buttons disabled, a keyboard could not scroll it otherwise.
      tabIndex={isDisabled ? 0 : undefined}
      aria-label={t('chat.quickReplies')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[styles.replies, isWide && styles.wrapped]}
    >
      {replies.map(reply => (
        <ActionChip
          key={reply}
          label={t(`chat.replies.${reply}`)}
          isDisabled={isDisabled}
          onPress={() => onSend(t(`chat.replies.${reply}`))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  replies: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  wrapped: { flexWrap: 'wrap' },
});
