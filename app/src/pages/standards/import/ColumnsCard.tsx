import {
  columnLetters,
  IMPORT_FIELDS,
  type Columns,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
} from '@hqms/domain/standards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Fact, Facts, Notice, PickerField } from '../../../components';

interface ColumnsCardProps {
  kind: ImportKind;
  preview: ImportPreview;
  onChange: (options: ImportOptions) => void;
}

/** A field that is given another's column hands over its own, since one column cannot hold two fields. */
function withColumn(columns: Columns, name: ImportField, column: number | null): Columns {
  const holder = IMPORT_FIELDS.find((other) => column !== null && columns[other] === column);
  return { ...columns, ...(holder && { [holder]: columns[name] ?? null }), [name]: column };
}

export function ColumnsCard({ kind, preview, onChange }: ColumnsCardProps): ReactElement {
  const { t } = useTranslation();
  const { sheet, sheets, columns, samples, headerRow } = preview;
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened || headerRow === null || preview.items.length === 0;
  const fields = IMPORT_FIELDS.filter(
    (name) => kind === 'checklist' || name === 'question' || name === 'ref',
  );
  const labelOf = (name: ImportField): string =>
    t(`standards.fields.${kind === 'standard' && name === 'question' ? 'text' : name}`);
  const options = samples.map(({ index, title, example }) => ({
    value: index,
    label: t(title ? 'standards.import.namedColumn' : 'standards.import.column', {
      letters: columnLetters(index),
      title,
    }),
    caption: example ?? undefined,
  }));
  const others = sheets.filter(({ name, hasHeader }) => hasHeader && name !== sheet).map(({ name }) => name);
  const choose = (name: ImportField, column: number | null): void =>
    onChange({ sheet, columns: withColumn(columns, name, column) });

  return (
    <Card
      title={t('standards.import.columns')}
      trailing={
        !isOpen && (
          <Button
            label={t('standards.import.changeColumns')}
            variant="quiet"
            compact
            onPress={() => setOpened(true)}
          />
        )
      }
    >
      {preview.legacyEncoding && <Notice message={t('standards.import.legacyEncoding')} />}
      {headerRow === null && <Notice message={t('standards.import.noHeader')} />}
      {others.length > 0 && (
        <Notice message={t('standards.import.otherSheets', { sheet, others: others.join(', ') })} />
      )}
      {sheets.length > 1 && (isOpen || others.length > 0) && (
        <PickerField
          label={t('standards.import.sheet')}
          options={sheets.map(({ name }) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => onChange({ sheet: name })}
        />
      )}
      {isOpen ? (
        fields.map((name) => (
          <PickerField
            key={name}
            label={labelOf(name)}
            placeholder={t('standards.import.notUsed')}
            options={options.filter(({ value }) => columns[name] != null || value !== columns.question)}
            value={columns[name]}
            onChange={(column) => choose(name, column)}
            onClear={name === 'question' ? undefined : () => choose(name, null)}
          />
        ))
      ) : (
        <Facts>
          {options.flatMap(({ value, label }) =>
            fields
              .filter((name) => columns[name] === value)
              .map((name) => <Fact key={name} label={labelOf(name)} value={label} />),
          )}
        </Facts>
      )}
    </Card>
  );
}
