import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../components/EmptyNote';
import { Page } from '../components/Page';
import { useReloadHold } from '../hooks/device/useReloadHold';
import { size } from '../utils/theme';
import { CodeStep } from './onboarding/CodeStep';
import { EmailStep } from './onboarding/EmailStep';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setCodeSent] = useState(false);
  const [resends, setResends] = useState(0);
  useReloadHold(isCodeSent);

  function showCodeStep(sentTo: string): void {
    setEmail(sentTo);
    setCodeSent(true);
  }

  return (
    <Page>
      <View style={styles.form}>
        <EmptyNote icon="delivery-dining" title={t('account.appName')} hint={t('account.tagline')} />
        {isCodeSent ? (
          // A new code starts with an empty field and no error.
          <CodeStep key={resends} email={email} onResent={() => setResends(resends + 1)} onChangeEmail={() => setCodeSent(false)} />
        ) : (
          <EmailStep email={email} onSent={showCodeStep} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
});
