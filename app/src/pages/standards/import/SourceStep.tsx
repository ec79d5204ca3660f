import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Notice, Screen, Text, TextField, useLeaveGuard } from '../../../components';
import { useIsOnline } from '../../../services/core';
import type { Importer } from './useImport';

interface SourceStepProps {
  title: string;
  importer: Importer;
  pasted: string;
  onPasted: (text: string) => void;
}

export function SourceStep({ title, importer, pasted, onPasted }: SourceStepProps): ReactElement {
  const { t } = useTranslation();
  const { busy, error, chooseFile, paste } = importer;
  const whyNot = useIsOnline() ? null : t('common.needsConnection');
  const hasPasted = pasted.trim() !== '';
  useLeaveGuard({ dirty: hasPasted });

  return (
    <Screen title={title} narrow toolbar={error !== null && <Notice tone="bad" message={error} />}>
      <Card title={t('standards.import.file')}>
        <Text>{t('standards.import.fileHint')}</Text>
        <ButtonRow>
          <Button
            label={t('standards.import.choose')}
            icon="upload"
            busy={busy}
            disabledReason={whyNot}
            onPress={chooseFile}
          />
        </ButtonRow>
      </Card>
      <Card title={t('standards.import.paste')}>
        <TextField
          label={t('standards.import.pasteField')}
          hint={t('standards.import.pasteHint')}
          multiline
          lines={5}
          autoCorrect={false}
          value={pasted}
          onChange={onPasted}
        />
        {hasPasted && (
          <ButtonRow>
            <Button
              label={t('standards.import.preview')}
              icon="eye"
              busy={busy}
              disabledReason={whyNot}
              onPress={() => paste(pasted)}
            />
          </ButtonRow>
        )}
      </Card>
    </Screen>
  );
}
