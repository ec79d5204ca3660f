import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Dialog, ReadFallback, Row, Rows, SearchField, Text, useFormat } from '../../components';
import { useAudits } from '../../services/audits';
import { useDepartments, useToday } from '../../services/core';
import { space } from '../../theme';

interface AuditChooserProps {
  title: string;
  onChoose: (id: Id) => void;
  onClose: () => void;
  /** Rows above the audits. */
  children?: ReactNode;
}

/** The latest audits first. Those planned for later come up only in a search, or a year's programme would bury the rest. */
export function AuditChooser({ title, onChoose, onClose, children }: AuditChooserProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const departments = useDepartments();
  const today = useToday();
  const [q, setQuery] = useState('');
  const audits = useAudits(q ? {} : { to: today }, { q });
  const isWaiting = audits.loading || audits.error !== null;

  return (
    <Dialog title={title} onClose={onClose} scroll={false}>
      <SearchField onSearch={setQuery} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {isWaiting && <ReadFallback read={audits} />}
        {!isWaiting && audits.items.length === 0 && (
          <Text tone="neutral" centred>
            {t(q ? 'common.states.noMatches' : 'standards.start.noAudits')}
          </Text>
        )}
        <Rows>
          {children}
          {audits.items.map((audit) => (
            <Row
              key={audit.id}
              title={audit.title}
              caption={`${departments.nameOf(audit.departmentId)} · ${format.day(audit.scheduledDate)}`}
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
