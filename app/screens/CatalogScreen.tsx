import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export default function CatalogScreen(): ReactElement {
  return <Page />;
}
