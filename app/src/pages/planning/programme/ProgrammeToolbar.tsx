import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, IconButton, Inline, PickerChip, Pill } from '../../../components';
import { useChecklists } from '../../../services/standards';
import { useLayout } from '../../../theme';
import type { ProgrammeState } from './useProgramme';

interface ProgrammeToolbarProps {
  programme: ProgrammeState;
}

export function ProgrammeToolbar({ programme }: ProgrammeToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone, isWide } = useLayout();
  const { read, grid, checklistId, isYear } = programme;
  const options = [
    { value: undefined, label: t('planning.grid.allChecklists') },
    ...useChecklists({}).items.map(({ id, title }) => ({ value: id, label: title })),
  ];

  const figures = (
    <Inline wrap style={styles.figures}>
      {!read.loading && !read.error && (
        <>
          <Pill tone="accent" label={t('audits.total', { count: grid.audits })} />
          {grid.late > 0 && <Pill tone="bad" label={t('planning.grid.late', { count: grid.late })} />}
          {grid.uncovered > 0 && !read.offline && (
            <Pill tone="warning" label={t('planning.grid.uncovered', { count: grid.uncovered })} />
          )}
        </>
      )}
    </Inline>
  );
  return (
    <>
      <Inline>
        <Inline fill>
          <PickerChip
            label={t('audits.editor.checklist')}
            options={options}
            value={checklistId}
            onChange={programme.setChecklistId}
          />
        </Inline>
        {isWide && figures}
        {!isPhone && (
          <Chip
            label={t('planning.grid.wholeYear')}
            selected={isYear}
            onPress={() => programme.setYear(!isYear)}
          />
        )}
        <IconButton icon="back" label={t('planning.grid.earlier')} onPress={() => programme.turn(-1)} />
        <IconButton icon="forward" label={t('planning.grid.later')} onPress={() => programme.turn(1)} />
      </Inline>
      {!isWide && figures}
    </>
  );
}

const styles = StyleSheet.create({ figures: { minHeight: 24 } });
