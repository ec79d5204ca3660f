import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, ReadFallback, Row, Rows, SearchField, Text, useFormat } from '../../../components';
import { useAudits } from '../../../services/audits';
import { useDepartments, useToday } from '../../../services/core';

interface AuditChooserProps {
  onChoose: (id: Id) => void;
  onClose: () => void;
}

/** The latest audits first. Those planned for later come up only in a search, or a year's programme would bury the rest. */
export function AuditChooser({ onChoose, onClose }: AuditChooserProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const departments = useDepartments();
  const today = useToday();
  const [q, setQuery] = useState('');
  const audits = useAudits(q ? {} : { to: today }, { q });
  const isWaiting = audits.loading || audits.error !== null;

  return (
    <Dialog title={t('standards.start.audit')} onClose={onClose}>
      <SearchField onSearch={setQuery} />
      {isWaiting && <ReadFallback read={audits} />}
      {!isWaiting && audits.items.length === 0 && (
        <Text tone="neutral" centred>
          {t(q ? 'common.states.noMatches' : 'standards.start.noAudits')}
        </Text>
      )}
      <Rows>
        {audits.items.map(({ id, title, departmentId, scheduledDate }) => (
          <Row
            key={id}
            title={title}
            caption={`${departments.nameOf(departmentId)} · ${format.day(scheduledDate)}`}
            onPress={() => onChoose(id)}
          />
        ))}
      </Rows>
      {audits.hasMore && (
        <Button
          label={t('standards.start.moreAudits')}
          variant="secondary"
          busy={audits.loadingMore}
          onPress={audits.loadMore}
        />
      )}
    </Dialog>
  );
}
