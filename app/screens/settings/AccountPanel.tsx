import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { PromptDialog } from '../../components/PromptDialog';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';

type Ending = 'signOut' | 'deleteAccount';

function EndingDialog({ ending, onCancel }: { ending: Ending; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account, signOut } = useAccount();
  const action = useAction(ending === 'signOut' ? signOut : () => account.deleteAccount(), 'inline');
  return (
    <PromptDialog
      title={t(`settings.${ending}`)}
      text={t(`settings.${ending}Warning`)}
      failure={action.failure}
      onCancel={onCancel}
      confirm={{ label: t(`settings.${ending}`), isDestructive: true, isLoading: action.isRunning, onPress: action.run }}
    />
  );
}

export function AccountPanel(): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccount();
  const toast = useToast();
  const [ending, setEnding] = useState<Ending | null>(null);
  const addPasskey = useAction(() => account.addPasskey().then(() => toast(t('settings.passkeyAdded'))));

  return (
    <Panel title={t('settings.account')}>
      <MutedText>{useSession()?.user.email}</MutedText>
      <ActionButton icon="key" label={t('settings.addPasskey')} isLoading={addPasskey.isRunning} onPress={addPasskey.run} />
      <ActionButton icon="logout" label={t('settings.signOut')} onPress={() => setEnding('signOut')} />
      <ActionButton kind="plain" isDestructive label={t('settings.deleteAccount')} onPress={() => setEnding('deleteAccount')} />
      {ending && <EndingDialog ending={ending} onCancel={() => setEnding(null)} />}
    </Panel>
  );
}
