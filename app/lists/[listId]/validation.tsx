import type { ReactElement } from 'react';

import { ListRoute } from '@/screens/ListRoute';
import { ValidationScreen } from '@/screens/validation/ValidationScreen';

export default function ValidationRoute(): ReactElement {
  return <ListRoute screen={ValidationScreen} />;
}
