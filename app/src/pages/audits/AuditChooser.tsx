import { addDays } from '@hqms/domain/calendar';
import { oversees, type Id } from '@hqms/domain/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  DepartmentChip,
  Dialog,
  Inline,
  ReadFallback,
  Row,
  Rows,
  SearchField,
  Text,
} from '../../components';
import { useAudits } from '../../services/audits';
import { useActor, useToday } from '../../services/core';
import { space } from '../../theme';
import { useAuditCaption } from './useAuditCaption';

interface AuditChooserProps {
  title: string;
  onChoose: (id: Id) => void;
  onClose: () => void;
  /** Rows above the audits. */
  children?: ReactNode;
}

/** The latest audits first. Those still planned for later come up only in a search, or a year's programme would bury the rest. */
export function AuditChooser({ title, onChoose, onClose, children }: AuditChooserProps): ReactElement {
  const { t } = useTranslation();
  const captionOf = useAuditCaption();
  const actor = useActor();
  const today = useToday();
  const [q, setQuery] = useState('');
  const [departmentId, setDepartmentId] = useState<Id>();
  const audits = useAudits(q ? { departmentId } : { departmentId, to: today }, { q });
  const later = { departmentId, from: addDays(today, 1) };
  const begunEarly = useAudits({ ...later, status: 'inProgress' }).items;
  const doneEarly = useAudits({ ...later, completedTo: today }).items;
  const listed = q ? audits.items : [...begunEarly, ...doneEarly, ...audits.items];
  const isWaiting = audits.loading || audits.error !== null;

  return (
    <Dialog title={title} onClose={onClose} scroll={false}>
      <SearchField onSearch={setQuery} />
      <Inline>
        <DepartmentChip
          only={({ id }) => oversees(actor, id)}
          value={departmentId}
          onChange={setDepartmentId}
        />
      </Inline>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {isWaiting && <ReadFallback read={audits} />}
        {!isWaiting && listed.length === 0 && (
          <Text tone="neutral" centred>
            {t(q || departmentId ? 'common.states.noMatches' : 'standards.start.noAudits')}
          </Text>
        )}
        <Rows>
          {children}
          {listed.map((audit) => (
            <Row
              key={audit.id}
              title={audit.title}
              caption={captionOf(audit)}
              onPress={() => onChoose(audit.id)}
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
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the search field stays put while the list shrinks.
  list: { flexGrow: 0, flexShrink: 1, height: 420 },
  content: { gap: space.gap, paddingVertical: space.sm },
});
