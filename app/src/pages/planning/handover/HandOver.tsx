import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, ReadFallback } from '../../../components';
import { useIsOnline } from '../../../services/core';
import { HandOverFields } from './HandOverFields';
import { useHandOver } from './useHandOver';

/** A user's unfinished audits and open actions, handed on in one step. It draws nothing when there are none. */
export function HandOver({ userId }: { userId: Id }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const handOver = useHandOver(userId);
  const { unread, hasWork, submitted, form } = handOver;

  if (unread) return <ReadFallback read={unread} />;
  if (!hasWork && submitted === 0) return null;
  return (
    <Card title={t('planning.handOver.title')}>
      <HandOverFields handOver={handOver} />
      {form.error !== undefined && <Notice tone="bad" message={form.error} />}
      {hasWork && (
        <Button
          label={t('planning.handOver.submit')}
          icon="people"
          busy={form.submitting}
          disabledReason={isOnline ? null : t('common.needsConnection')}
          onPress={() => void form.submit()}
        />
      )}
    </Card>
  );
}
