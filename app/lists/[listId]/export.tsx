import type { ReactElement } from 'react';

import { ExportScreen } from '@/screens/export/ExportScreen';
import { ListRoute } from '@/screens/ListRoute';

export default function ExportRoute(): ReactElement {
  return <ListRoute screen={ExportScreen} />;
}
