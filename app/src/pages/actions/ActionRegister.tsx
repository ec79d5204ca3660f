import type { ActionFilter } from '@hqms/domain/actions';
import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetail, Loaded, RecordList, ScrollPane, Stack } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useAction, useActions } from '../../services/actions';
import { useLayout } from '../../theme';
import { ActionCards } from './detail/ActionCards';
import { ActionCard } from './register/ActionCard';
import { RegisterToolbar } from './register/RegisterToolbar';

interface ActionRegisterProps {
  initialFilter?: ActionFilter;
}

/** Every action that the user may read. Put it in a `Screen` with `scroll={false}`. */
export function ActionRegister({ initialFilter = { open: true } }: ActionRegisterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [filter, setFilter] = useState(initialFilter);
  const [q, setQuery] = useState('');
  const [chosenId, choose] = useState<Id>();
  const list = useActions(filter, { q });
  const detail = useAction(isWide ? chosenId : undefined);

  // The first is pinned, so that a change to the list never swaps the action under a finger on Verify.
  if (chosenId === undefined && list.topId !== undefined) choose(list.topId);

  const { status, open, ...narrowing } = filter;
  const isFiltered = q !== '' || Object.values(narrowing).some((value) => value !== undefined);
  const records = (
    <RecordList
      list={list}
      isFiltered={isFiltered}
      empty={{ icon: 'action', title: t('actions.register.empty'), hint: t('actions.register.emptyHint') }}
      renderItem={(action) => (
        <ActionCard
          action={action}
          selected={isWide && action.id === chosenId}
          onPress={() => (isWide ? choose(action.id) : navigation.navigate('Action', { id: action.id }))}
        />
      )}
    />
  );

  return (
    <Stack fill>
      <RegisterToolbar
        filter={filter}
        q={q}
        onFilter={(next) => {
          setFilter(next);
          choose(undefined);
        }}
        onSearch={(next) => {
          setQuery(next);
          choose(undefined);
        }}
      />
      {chosenId === undefined ? (
        records
      ) : (
        <ListDetail
          list={records}
          detail={
            <ScrollPane key={chosenId}>
              <Loaded read={detail}>
                {(action) => <ActionCards action={action} onWithdrawn={() => choose(undefined)} />}
              </Loaded>
            </ScrollPane>
          }
        />
      )}
    </Stack>
  );
}
