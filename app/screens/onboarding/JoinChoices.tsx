import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

/** The two ways to gain a membership. */
export function JoinChoices(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <ListRow
        icon="add-business"
        title={t('screens.CreateBusiness')}
        detail={t('welcome.createHint')}
        onPress={() => navigate('CreateBusiness')}
      />
      <ListRow icon="delivery-dining" title={t('screens.Join')} detail={t('welcome.joinHint')} onPress={() => navigate('Join')} />
    </>
  );
}
