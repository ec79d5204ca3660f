import { mayListAudits } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { Inline } from '../../../components';
import { useActor } from '../../../services/core';
import { space, useLayout } from '../../../theme';
import { OpenComplaints } from '../../complaints/OpenComplaints';
import { OverdueOrders } from '../../maintenance/OverdueOrders';
import { OpenAudits } from './OpenAudits';
import { OverdueActions } from './OverdueActions';
import { OverdueTraining } from './OverdueTraining';

/** Each card counts with the filter that it opens, so a figure is always its list's length. */
export function Figures(): ReactElement {
  const { isPhone, isWide } = useLayout();
  const seesAudits = mayListAudits(useActor());
  const audits = seesAudits && <OpenAudits />;
  if (isWide || !seesAudits) {
    return (
      <Inline wrap gap={space.gap}>
        {audits}
        <OverdueActions />
        <OpenComplaints />
        <OverdueTraining />
        <OverdueOrders />
      </Inline>
    );
  }
  // Five do not fit in a row. Complaints, which has its severities to show, gets the spare width.
  return (
    <>
      <Inline wrap gap={space.gap}>
        {audits}
        <OverdueActions />
        <OverdueTraining />
        {isPhone && <OverdueOrders />}
      </Inline>
      <Inline wrap gap={space.gap}>
        <OpenComplaints />
        {!isPhone && <OverdueOrders />}
      </Inline>
    </>
  );
}
