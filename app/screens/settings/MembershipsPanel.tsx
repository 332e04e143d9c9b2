import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/account/useAccount';
import { useAction } from '../../hooks/forms/useAction';
import { useSession } from '../../hooks/account/useSession';
import { JoinChoices } from '../onboarding/JoinChoices';

export function MembershipsPanel(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const switching = useAction(useAccount().switchTo);
  return (
    <Panel isFlush title={t('settings.memberships')}>
      {session?.memberships.map(membership => (
        <ListRow
          key={membership.id}
          icon="store"
          title={membership.business_name}
          detail={t(`roles.${membership.role}`)}
          role="radio"
          isChecked={membership.id === session.membershipId}
          onPress={() => switching.run(membership)}
        />
      ))}
      <JoinChoices />
    </Panel>
  );
}
