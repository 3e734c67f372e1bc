import type { ReactElement } from 'react';

import { ListRoute } from '@/screens/ListRoute';
import { UnitEditorScreen } from '@/screens/unit/UnitEditorScreen';

export default function UnitEditorRoute(): ReactElement {
  return <ListRoute screen={UnitEditorScreen} />;
}
