import type { CorrectiveAction } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { RecordMark, Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useActionLook } from './useActionLook';

interface ActionRowProps {
  action: CorrectiveAction;
}

export function ActionRow({ action }: ActionRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      {...useActionLook(action)}
      icon="action"
      title={action.description}
      trailing={<RecordMark id={action.id} />}
      onPress={() => navigation.navigate('Action', { id: action.id })}
    />
  );
}
