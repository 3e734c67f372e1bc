import type { ReactElement } from 'react';

import { ListEditorScreen } from '@/screens/editor/ListEditorScreen';
import { ListRoute } from '@/screens/ListRoute';

export default function ListEditorRoute(): ReactElement {
  return <ListRoute screen={ListEditorScreen} />;
}
