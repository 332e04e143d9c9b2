import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/account/useAccount';
import { useSession } from '../../hooks/account/useSession';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountPanel(): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccount();
  const [ending, setEnding] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <Panel title={t('settings.account')}>
      <MutedText>{useSession()?.user.email}</MutedText>
      <ActionButton icon="logout" label={t('settings.signOut')} onPress={() => setEnding('signOut')} />
      <ActionButton kind="plain" isDestructive label={t('settings.deleteAccount')} onPress={() => setEnding('deleteAccount')} />
      {ending === 'signOut' && <SignOutDialog onClose={() => setEnding(null)} />}
      {ending === 'deleteAccount' && (
        <ConfirmDialog
          title={t('settings.deleteAccount')}
          text={t('settings.deleteAccountWarning')}
          confirm={{ label: t('settings.deleteAccount') }}
          onConfirm={() => account.deleteAccount()}
          onClose={() => setEnding(null)}
        />
      )}
    </Panel>
  );
}
