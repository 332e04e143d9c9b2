import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export default function BusinessProfileScreen(): ReactElement {
  return <Page />;
}
