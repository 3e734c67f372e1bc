import type { ReactElement } from 'react';

import { ListRoute } from '@/screens/ListRoute';
import { RecruitScreen } from '@/screens/recruit/RecruitScreen';

export default function RecruitRoute(): ReactElement {
  return <ListRoute screen={RecruitScreen} />;
}
