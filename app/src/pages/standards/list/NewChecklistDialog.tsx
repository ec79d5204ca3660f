import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Picker, Row, Rows } from '../../../components';
import { useAppNavigation, type RouteParams } from '../../../navigation';
import { useChecklists } from '../../../services/standards';
import { AuditChooser } from '../../audits/AuditChooser';

/** The ways to start a checklist. */
export function NewChecklistDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [source, setSource] = useState<'audit' | 'copy' | null>(null);
  const checklists = useChecklists({ archived: false }).items;

  function openEditor(params?: RouteParams['ChecklistEditor']): void {
    onClose();
    navigation.navigate('ChecklistEditor', params);
  }
  function openImport(): void {
    onClose();
    navigation.navigate('Import', { kind: 'checklist' });
  }

  if (source === 'audit')
    return (
      <AuditChooser
        title={t('standards.start.audit')}
        onChoose={(auditId) => openEditor({ auditId })}
        onClose={onClose}
      />
    );
  if (source === 'copy') {
    return (
      <Picker<Id>
        title={t('standards.start.copy')}
        options={checklists.map(({ id, title }) => ({ value: id, label: title }))}
        value={null}
        onChange={(copyOf) => openEditor({ copyOf })}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={t('standards.list.newChecklist')} onClose={onClose}>
      <Rows>
        <Row icon="upload" tone="accent" title={t('standards.start.import')} onPress={openImport} />
        <Row icon="edit" tone="accent" title={t('standards.start.blank')} onPress={() => openEditor()} />
        <Row
          icon="audit"
          tone="accent"
          title={t('standards.start.audit')}
          onPress={() => setSource('audit')}
        />
        {checklists.length > 0 && (
          <Row
            icon="copy"
            tone="accent"
            title={t('standards.start.copy')}
            onPress={() => setSource('copy')}
          />
        )}
      </Rows>
    </Dialog>
  );
}
