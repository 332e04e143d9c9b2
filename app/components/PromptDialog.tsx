import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { usePalette } from '../hooks/usePalette';
import { radius, size, space } from '../utils/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AboveKeyboard } from './keyboard/keyboardViews';
import { Notice } from './Notice';

type PromptDialogProps = PropsWithChildren<{
  title: string;
  text?: string;
  confirm: ActionButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** Why confirming failed. */
  failure?: string | null;
}>;

/** A question, with any fields that it needs. It shows for as long as it is mounted, so each asking starts afresh. */
export function PromptDialog({ title, text, confirm, cancelLabel, onCancel, failure, children }: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const { surface } = usePalette();
  return (
    <Portal>
      <AboveKeyboard behavior="height" style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onCancel}
          // A stray tap beside the dialog must not lose what was typed into it.
          dismissable={!children}
          dismissableBackButton
          overlayAccessibilityLabel={t('common.close')}
          contentContainerStyle={[styles.dialog, { backgroundColor: surface }]}
        >
          <ScrollView
            role="dialog"
            aria-modal
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="titleLarge" role="heading" aria-level={2}>
              {title}
            </Text>
            {text !== undefined && <Text variant="bodyLarge">{text}</Text>}
            {children}
            {failure ? <Notice tone="danger" text={failure} /> : null}
            <View style={styles.actions}>
              <ActionButton kind="plain" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
              <ActionButton kind="filled" {...confirm} />
            </View>
          </ScrollView>
        </Modal>
      </AboveKeyboard>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '92%', maxWidth: size.dialog, maxHeight: '92%', borderRadius: radius.lg },
  content: { padding: space.lg, gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
