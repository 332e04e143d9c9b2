import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export default function CustomerOrderScreen(_props: { token: string }): ReactElement {
  return <Page />;
}
