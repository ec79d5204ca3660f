import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { Card, Loaded, ParkedNotice, ScrollPane } from '../../../components';
import { useAudit } from '../../../services/audits';
import { SealStatus } from '../../surveyor/SealStatus';
import { AuditHeading } from './AuditHeading';
import { AuditVerbs } from './AuditVerbs';
import { FindingsCard } from './FindingsCard';
import { PlanFacts, FactsCard } from './RecordFacts';
import { QuestionsCard } from './QuestionsCard';
import { ScoreSummary } from './ScoreSummary';

interface AuditPanelProps {
  auditId: Id;
  /** The screen's own title already names the audit. */
  untitled?: boolean;
}

/** An audit in any state, with whatever can be done to it next. */
export function AuditPanel(props: AuditPanelProps): ReactElement {
  return (
    <ScrollPane key={props.auditId}>
      <Cards {...props} />
    </ScrollPane>
  );
}

function Cards({ auditId, untitled = false }: AuditPanelProps): ReactElement {
  return (
    <Loaded read={useAudit(auditId)}>
      {(audit) => (
        <>
          <ParkedNotice id={audit.id} />
          <Card>
            <AuditHeading audit={audit} untitled={untitled} />
            {audit.startedAt ? <ScoreSummary audit={audit} /> : <PlanFacts audit={audit} />}
            <SealStatus audit={audit} />
            <AuditVerbs audit={audit} />
          </Card>
          {audit.startedAt ? (
            <>
              <FindingsCard audit={audit} />
              <FactsCard audit={audit} />
            </>
          ) : (
            <QuestionsCard questions={audit.questions} />
          )}
        </>
      )}
    </Loaded>
  );
}
