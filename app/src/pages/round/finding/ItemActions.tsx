import type { AuditItem } from '@hqms/domain/audits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { useActionsOf } from '../../../services/audits';
import { useDraft } from '../../../services/core';
import { radius } from '../../../theme';
import { useRound } from '../state/context';
import { ActionForm, actionDraftKey } from './ActionForm';
import { ActionLink, LINK_HEIGHT } from './ActionLink';

interface ItemActionsProps {
  item: AuditItem;
  /** Places the links, which share a line with the photos. */
  children: (links: ReactNode) => ReactNode;
}

/** A finding's actions. The form for its first one is open from the start. */
export function ItemActions({ item, children }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const { takesActions } = useRound();
  const actions = useActionsOf(item.id);
  const wasTyping = useDraft(actionDraftKey(item.id)).initial !== undefined;
  const [isAdding, setAdding] = useState(wasTyping);
  const mayAdd = takesActions && item.result === 'nonCompliant';
  const showsForm = mayAdd && (isAdding || actions.length === 0);
  return (
    <>
      {children(
        <>
          {actions.map((action) => (
            <ActionLink key={action.id} action={action} />
          ))}
          {mayAdd && !showsForm && (
            <IconButton
              label={t('round.action.another')}
              icon="add"
              onPress={() => setAdding(true)}
              style={styles.another}
            />
          )}
        </>,
      )}
      {showsForm && <ActionForm item={item} isFirst={actions.length === 0} onDone={() => setAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  another: { width: LINK_HEIGHT, height: LINK_HEIGHT, borderRadius: radius.field },
});
