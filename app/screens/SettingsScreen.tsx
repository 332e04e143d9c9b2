import type { ReactElement } from 'react';
import { Page } from '../components/Page';
import { AccountPanel } from './settings/AccountPanel';
import { AlertsPanel } from './settings/AlertsPanel';
import { LanguagePanel } from './settings/LanguagePanel';
import { MembershipsPanel } from './settings/MembershipsPanel';

export default function SettingsScreen(): ReactElement {
  return (
    <Page>
      <MembershipsPanel />
      <AlertsPanel />
      <LanguagePanel />
      <AccountPanel />
    </Page>
  );
}
