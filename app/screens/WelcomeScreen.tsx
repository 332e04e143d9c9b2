import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { useCheckForAccess } from '../hooks/account/useAccess';
import { useSession } from '../hooks/account/useSession';
import type { ScreenProps } from '../navigation/types';
import { JoinChoices } from './onboarding/JoinChoices';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  useCheckForAccess();
  return (
    <Page>
      <Panel isFlush title={t('welcome.question')}>
        <JoinChoices />
      </Panel>
      <Panel isFlush>
        <ListRow
          icon="settings"
          title={t('screens.Settings')}
          detail={session?.user.email}
          onPress={() => navigation.navigate('Settings')}
        />
      </Panel>
    </Page>
  );
}
