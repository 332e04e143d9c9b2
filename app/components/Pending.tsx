import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { space } from '../utils/theme';
import { EmptyNote } from './EmptyNote';

interface PendingProps {
  /** The reason, or `true` where it is not known. */
  failure?: string | boolean | null;
  onRetry?: () => void;
}

/** Stands in for data that has not arrived: a spinner, or why it will not. */
export function Pending({ failure, onRetry }: PendingProps): ReactElement {
  const { t } = useTranslation();
  const { brand } = usePalette();
  if (!failure) return <ActivityIndicator size="large" color={brand} aria-label={t('common.loading')} style={styles.spinner} />;
  return (
    <EmptyNote
      icon="cloud-off"
      title={t('common.notLoaded')}
      hint={failure === true ? t('common.notLoadedHint') : failure}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
