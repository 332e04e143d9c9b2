import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../utils/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { DialogCard } from './DialogCard';
import { InlineBanner } from './InlineBanner';

type PromptDialogProps = PropsWithChildren<{
  title: string;
  text?: string;
  confirm: ActionButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** Why confirming failed. */
  error?: string | null;
}>;

/** A question, with any fields that it needs. It shows for as long as it is mounted, so each asking starts afresh. */
export function PromptDialog({ title, text, confirm, cancelLabel, onCancel, error, children }: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogCard label={title} onClose={onCancel} holdsInput={Boolean(children)}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="titleLarge" role="heading" aria-level={2}>
          {title}
        </Text>
        {text !== undefined && <Text variant="bodyLarge">{text}</Text>}
        {children}
      </ScrollView>
      {/* Outside the scroll, so that the keyboard leaves the buttons in sight. */}
      <View style={styles.foot}>
        {error ? <InlineBanner tone="danger" text={error} /> : null}
        <View style={styles.actions}>
          <ActionButton kind="plain" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <ActionButton kind="filled" {...confirm} />
        </View>
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingBottom: space.sm, gap: space.md },
  foot: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
