import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export default function HoursScreen(): ReactElement {
  return <Page />;
}
