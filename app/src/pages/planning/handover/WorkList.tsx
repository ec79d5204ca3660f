import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline, Row, Rows, Stack, Text, type IconName } from '../../../components';

interface WorkListProps<T> {
  title: string;
  icon: IconName;
  items: readonly T[];
  describe: (item: T) => { title: string; caption: string };
}

const AT_FIRST = 2;
const AT_A_TIME = 50;

export function WorkList<T extends { id: string }>({
  title,
  icon,
  items,
  describe,
}: WorkListProps<T>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <Stack>
      <Text variant="strong">{title}</Text>
      <Rows>
        {items.slice(0, shown).map((item) => (
          <Row key={item.id} icon={icon} {...describe(item)} />
        ))}
      </Rows>
      {items.length > shown && (
        <Inline>
          <Button
            compact
            variant="quiet"
            label={t('planning.more', { count: items.length - shown })}
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        </Inline>
      )}
    </Stack>
  );
}
