import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ReadFallback, Rows, Text } from '../../components';
import { useAppNavigation } from '../../navigation';
import { actionResource } from '../../services/actions';
import { useAll } from '../../services/core';
import { ActionRow } from './ActionRow';
import { useActionSource, type Origin } from './useActionSource';

/** A complaint's or work order's actions. Someone who can neither see nor raise one is shown nothing. */
export function SourceActions({ sourceType, sourceId }: Origin): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useAll(actionResource, { sourceId });
  const canRaise = useActionSource({ sourceType, sourceId }).data !== undefined;
  if (!canRaise && list.items.length === 0) return null;

  function content(): ReactElement {
    if (list.loading || list.error) return <ReadFallback read={list} />;
    if (list.items.length === 0) return <Text tone="neutral">{t('actions.noneRaised')}</Text>;
    return (
      <Rows>
        {list.items.map((action) => (
          <ActionRow key={action.id} action={action} />
        ))}
      </Rows>
    );
  }

  return (
    <Card
      title={t('actions.many')}
      trailing={
        canRaise && (
          <Button
            label={t('actions.edit.raise')}
            icon="add"
            variant="secondary"
            compact
            onPress={() => navigation.navigate('ActionEditor', { sourceType, sourceId })}
          />
        )
      }
    >
      {content()}
    </Card>
  );
}
