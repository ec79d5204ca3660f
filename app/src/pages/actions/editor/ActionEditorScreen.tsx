import { mayRaiseAction, SOURCE_TYPES } from '@hqms/domain/actions';
import { Refusal } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen, ReadFallback, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useAction } from '../../../services/actions';
import { useActor } from '../../../services/core';
import { useActionSource, type Origin } from '../useActionSource';
import { EditForm } from './EditForm';
import { RaiseForm } from './RaiseForm';

export function ActionEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, sourceType, sourceId } = useParams<'ActionEditor'>() ?? {};
  if (id) return <Editing id={id} />;
  if (sourceId && sourceType && SOURCE_TYPES.includes(sourceType))
    return <Raising key={sourceId} {...{ sourceType, sourceId }} />;
  return (
    <Screen title={t('actions.one')}>
      <ReadFallback read={{ error: new Refusal('notFound'), refetch: () => Promise.resolve() }} />
    </Screen>
  );
}

function Editing({ id }: { id: Id }): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  return (
    <LoadedScreen read={useAction(id)} title={t('actions.edit.title')}>
      {(action) => <EditForm action={action} manages={mayRaiseAction(actor, action)} />}
    </LoadedScreen>
  );
}

function Raising(origin: Origin): ReactElement {
  const { t } = useTranslation();
  const read = useActionSource(origin);
  // The form stays, with what was typed, if its source is closed meanwhile.
  const [found, setFound] = useState(read.data);
  if (!found && read.data) setFound(read.data);
  return (
    <LoadedScreen read={{ ...read, data: found }} title={t('actions.edit.newTitle')}>
      {(source) => <RaiseForm origin={origin} {...source} />}
    </LoadedScreen>
  );
}
