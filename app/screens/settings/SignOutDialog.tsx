import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useAccount, useUnsentCount } from '../../hooks/account/useAccount';
import { ConfirmDialog } from '../shared/ConfirmDialog';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const count = useUnsentCount();
  return (
    <ConfirmDialog
      title={t('settings.signOut')}
      text={t(count === null ? 'settings.signOutWarning' : 'settings.signOutHint')}
      confirm={{ label: t('settings.signOut') }}
      onConfirm={signOut}
      onClose={onClose}
    >
      {count ? <InlineBanner tone="danger" text={t('settings.unsentWork', { count })} /> : null}
    </ConfirmDialog>
  );
}
