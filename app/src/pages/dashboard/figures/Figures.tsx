import { mayListAudits } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { Inline } from '../../../components';
import { useActor } from '../../../services/core';
import { space } from '../../../theme';
import { OpenComplaints } from '../../complaints/OpenComplaints';
import { OverdueOrders } from '../../maintenance/OverdueOrders';
import { OpenAudits } from './OpenAudits';
import { OverdueActions } from './OverdueActions';
import { OverdueTraining } from './OverdueTraining';

/** Each card counts with the filter that it opens, so a figure is always its list's length. */
export function Figures(): ReactElement {
  const actor = useActor();
  return (
    <Inline wrap gap={space.gap}>
      {mayListAudits(actor) && <OpenAudits />}
      <OverdueActions />
      <OpenComplaints />
      <OverdueTraining />
      <OverdueOrders />
    </Inline>
  );
}
