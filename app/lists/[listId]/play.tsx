import type { ReactElement } from 'react';

import { ListRoute } from '@/screens/ListRoute';
import { PlayScreen } from '@/screens/play/PlayScreen';

export default function PlayRoute(): ReactElement {
  return <ListRoute screen={PlayScreen} />;
}
