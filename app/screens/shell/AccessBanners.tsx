import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useAccessChanges } from '../../hooks/account/useAccess';

/** Says that the user was removed, let in or given another role, which would otherwise just change their screens. */
export function AccessBanners(): ReactElement[] {
  const { t } = useTranslation();
  const { changes, dismiss } = useAccessChanges();
  return changes.map(({ kind, membership: { id, business_name, role } }) => (
    <InlineBanner
      key={id}
      isFullWidth
      icon="badge"
      tone={kind === 'lost' ? 'warning' : 'info'}
      text={t(`access.${kind}`, { business: business_name, role: t(`roles.${role}`) })}
      action={{ label: t('access.gotIt'), onPress: () => dismiss(id) }}
    />
  ));
}
