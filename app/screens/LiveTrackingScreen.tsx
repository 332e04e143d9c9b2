import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export default function LiveTrackingScreen(): ReactElement {
  return <Page />;
}
