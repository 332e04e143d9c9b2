import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/account/useAccount';
import { useAction } from '../../hooks/forms/useAction';
import { useSession } from '../../hooks/account/useSession';
import { useToast } from '../../hooks/device/useToast';
import { ConfirmDialog } from '../shared/ConfirmDialog';

export function AccountPanel(): ReactElement {
  const { t } = useTranslation();
  const { account, signOut } = useAccount();
  const toast = useToast();
  const [ending, setEnding] = useState<'signOut' | 'deleteAccount' | null>(null);
  const addPasskey = useAction(() => account.addPasskey().then(() => toast(t('settings.passkeyAdded'))));

  return (
    <Panel title={t('settings.account')}>
      <MutedText>{useSession()?.user.email}</MutedText>
      <ActionButton icon="key" label={t('settings.addPasskey')} isLoading={addPasskey.isRunning} onPress={addPasskey.run} />
      <ActionButton icon="logout" label={t('settings.signOut')} onPress={() => setEnding('signOut')} />
      <ActionButton kind="plain" isDestructive label={t('settings.deleteAccount')} onPress={() => setEnding('deleteAccount')} />
      {ending && (
        <ConfirmDialog
          title={t(`settings.${ending}`)}
          text={t(`settings.${ending}Warning`)}
          confirm={{ label: t(`settings.${ending}`) }}
          onConfirm={ending === 'signOut' ? signOut : () => account.deleteAccount()}
          onClose={() => setEnding(null)}
        />
      )}
    </Panel>
  );
}
