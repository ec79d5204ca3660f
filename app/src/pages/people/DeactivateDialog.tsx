import type { User } from '@hqms/domain/people';
import { field } from '@hqms/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormDialog, Text, toast, useForm } from '../../components';
import { usePeopleWrites } from '../../services/people';
import { space } from '../../theme';
import { HandOver } from '../planning/handover/HandOver';

const NO_FIELDS = field.shape({});

interface DeactivateDialogProps {
  user: User;
  onClose: () => void;
}

export function DeactivateDialog({ user, onClose }: DeactivateDialogProps): ReactElement {
  const { t } = useTranslation();
  const writes = usePeopleWrites();
  const name = user.displayName;
  const form = useForm({
    schema: NO_FIELDS,
    initialValues: {},
    async onSubmit() {
      await writes.editUser(user, { active: false });
      toast(t('people.users.wasDeactivated', { name }));
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('people.users.deactivateTitle', { name })}
      submitLabel={t('people.users.deactivate')}
      destructive
      onClose={onClose}
    >
      <Text>{t('people.users.deactivateMessage')}</Text>
      <View style={styles.flush}>
        <HandOver userId={user.id} />
      </View>
    </FormDialog>
  );
}

// The card's own padding would indent it from the dialog's text.
const styles = StyleSheet.create({ flush: { marginHorizontal: -space.card } });
