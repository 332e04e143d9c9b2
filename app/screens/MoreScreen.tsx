import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { useMembership } from '../hooks/account/useSession';
import { maySee } from '../utils/screenAccess';

const ENTRIES = [
  { screen: 'Riders', icon: 'delivery-dining' },
  { screen: 'BusinessProfile', icon: 'store' },
  { screen: 'Promotions', icon: 'local-offer' },
  { screen: 'SavedReplies', icon: 'quickreply' },
  { screen: 'Settings', icon: 'settings' },
] as const;

export default function MoreScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const membership = useMembership();
  if (!membership) return null;

  return (
    <Page>
      <Panel isFlush>
        <ListRow
          icon="account-circle"
          title={membership.business_name}
          detail={`${membership.display_name} · ${t(`roles.${membership.role}`)}`}
        />
      </Panel>
      <Panel isFlush>
        {ENTRIES.filter(({ screen }) => maySee(membership.role, screen)).map(({ screen, icon }) => (
          <ListRow key={screen} icon={icon} title={t(`screens.${screen}`)} onPress={() => navigate(screen)} />
        ))}
      </Panel>
    </Page>
  );
}
