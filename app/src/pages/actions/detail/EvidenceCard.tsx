import { awaitsEvidence, ownsAction, type ActionDetail } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, PhotoStrip, Stack, Text, useFormat } from '../../../components';
import { useActor, usePeople, useRecordSync } from '../../../services/core';
import { space } from '../../../theme';
import { EvidenceForm } from './EvidenceForm';
import { Verdict } from './Verdict';

const PHOTO_SIDE = 88;

interface EvidenceCardProps {
  action: ActionDetail;
}

/** The current round of evidence: its form for the owner, and then its check. */
export function EvidenceCard({ action }: EvidenceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople();
  const isOwner = ownsAction(useActor(), action);
  const refused = useRecordSync(action.id).parked.find((entry) => entry.path.endsWith('/submit'));
  const { id, photoIds, submittedAt } = action;
  const sentBack = action.timeline.filter((event) => event.kind === 'reopened').at(-1);
  const photos = photoIds.length > 0 && (
    <PhotoStrip owner={{ type: 'correctiveAction', id }} photoIds={photoIds} size={PHOTO_SIDE} />
  );

  if (!awaitsEvidence(action)) {
    return (
      <Card title={t('actions.evidence.title')}>
        <Stack gap={space.xs}>
          <Text selectable>{action.evidenceNote}</Text>
          {submittedAt && (
            <Text variant="caption">
              {t('actions.evidence.by', {
                name: people.nameOf(action.submittedById),
                when: format.instant(submittedAt),
              })}
            </Text>
          )}
        </Stack>
        {photos}
        <Verdict action={action} />
      </Card>
    );
  }
  return (
    <Card title={t('actions.evidence.title')}>
      {sentBack && (
        <Notice
          icon="undo"
          title={t('actions.evidence.sentBack', { name: people.nameOf(sentBack.byId) })}
          message={sentBack.reason}
        />
      )}
      {isOwner ? (
        <EvidenceForm key={refused?.seq} action={action} refused={refused?.body} />
      ) : (
        <>
          <Text tone="neutral">
            {t('actions.evidence.waitingFor', { name: people.nameOf(action.ownerId) })}
          </Text>
          {photos}
        </>
      )}
    </Card>
  );
}
