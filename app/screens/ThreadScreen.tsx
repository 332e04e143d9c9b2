import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export default function ThreadScreen(): ReactElement {
  return <Page />;
}
