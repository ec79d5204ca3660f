import type { ActionFilter } from '@hqms/domain/actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Inline, SearchField, Stack, useAttempt } from '../../../components';
import { shareFile } from '../../../device/sharing';
import { useLanguage } from '../../../locales';
import { useOnline, useToday } from '../../../services/core';
import { space, useLayout } from '../../../theme';
import { RegisterChips } from './RegisterChips';
import { RegisterTabs } from './RegisterTabs';

interface RegisterToolbarProps {
  filter: ActionFilter;
  q: string;
  onFilter: (filter: ActionFilter) => void;
  onSearch: (q: string) => void;
}

export function RegisterToolbar({ filter, q, onFilter, onSearch }: RegisterToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone, isWide } = useLayout();
  const online = useOnline();
  const attempt = useAttempt();
  const language = useLanguage();
  const today = useToday();
  const [isExporting, setExporting] = useState(false);

  async function share(): Promise<void> {
    setExporting(true);
    const content = await online
      .download('/corrective-actions/register.csv', { ...filter, q: q || undefined, language })
      .finally(() => setExporting(false));
    await shareFile({ name: t('actions.register.fileName', { day: today }), mimeType: 'text/csv', content });
  }
  const exporting = {
    label: t('actions.register.export'),
    icon: 'download',
    onPress: () => attempt(share),
  } as const;

  const chips = <RegisterChips filter={filter} onChange={onFilter} />;
  return (
    <Stack gap={space.sm}>
      <RegisterTabs filter={filter} q={q} onChange={onFilter} />
      {!isWide && chips}
      <Inline>
        {isWide && <Stack fill>{chips}</Stack>}
        <SearchField onSearch={onSearch} style={!isWide && styles.search} />
        {isPhone ? (
          <IconButton {...exporting} disabled={isExporting} />
        ) : (
          <Button {...exporting} variant="secondary" compact busy={isExporting} />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
