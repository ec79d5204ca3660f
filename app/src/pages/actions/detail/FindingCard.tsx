import type { CorrectiveAction, Finding } from '@hqms/domain/actions';
import { oversees } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Inline, PhotoStrip, Pill, Stack, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor } from '../../../services/core';
import { space } from '../../../theme';

const PHOTO_SIDE = 88;

interface FindingCardProps {
  action: CorrectiveAction;
  finding: Finding;
}

export function FindingCard({ action, finding }: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const seesAudit = oversees(useActor(), action.departmentId);
  const { auditId, sourceId } = action;
  const { question, section, clauseRef, clauseText, grade, note, photoIds } = finding;
  const reference = [section, clauseRef, clauseText !== question && clauseText].filter(Boolean).join(' · ');

  return (
    <Card
      title={t('actions.finding.title')}
      trailing={<Pill label={t(`round.grades.${grade}`)} tone={grade === 'minor' ? 'warning' : 'bad'} />}
    >
      <Stack gap={space.xs}>
        <Text variant="strong" selectable>
          {question}
        </Text>
        {reference !== '' && <Text variant="caption">{reference}</Text>}
      </Stack>
      {note !== '' && <Text selectable>{note}</Text>}
      {photoIds.length > 0 && (
        <PhotoStrip owner={{ type: 'auditItem', id: sourceId }} photoIds={photoIds} size={PHOTO_SIDE} />
      )}
      {seesAudit && auditId !== null && (
        <Inline>
          <Button
            label={t('actions.finding.openAudit')}
            icon="audit"
            variant="secondary"
            compact
            onPress={() => navigation.navigate('Audit', { id: auditId })}
          />
        </Inline>
      )}
    </Card>
  );
}
