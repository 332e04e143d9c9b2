import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/display/usePalette';
import { space } from '../utils/theme';
import { EmptyNote } from './EmptyNote';

interface PendingProps {
  /** The reason, or `true` where it is not known. */
  error?: string | boolean | null;
  onRetry?: () => void;
}

/** A spinner while data loads, or the error if it could not be loaded. */
export function Pending({ error, onRetry }: PendingProps): ReactElement {
  const { t } = useTranslation();
  const { brand } = usePalette();
  if (!error) return <ActivityIndicator size="large" color={brand} aria-label={t('common.loading')} style={styles.spinner} />;
  return (
    <EmptyNote
      icon="cloud-off"
      title={t('common.notLoaded')}
      hint={error === true ? t('common.notLoadedHint') : error}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
