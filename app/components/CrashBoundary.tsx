import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyNote } from './EmptyNote';

/** Keeps a failed screen from blanking the app. */
export class CrashBoundary extends Component<PropsWithChildren<{ onCrash: (error: Error) => void }>, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const retry = { label: t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <SafeAreaView edges={{ top: 'additive', bottom: 'additive', left: 'off', right: 'off' }}>
        <EmptyNote icon="error-outline" title={t('errors.crashed')} hint={t('errors.crashedHint')} action={retry} />
      </SafeAreaView>
    );
  }
}
