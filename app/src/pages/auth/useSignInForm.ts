import { refuseField } from '@hqms/domain/errors';
import { signInSchema } from '@hqms/domain/people';
import { useState } from 'react';
import { useForm, type Form } from '../../components';
import { clearAddressBar, codeInLink } from '../../device/browserPage';
import { useSession } from '../../services/core';

interface Values {
  identity: string;
  password: string;
  hasCode: boolean;
  code: string;
  displayName: string;
}

/** `isSetup` is true when the server's setup link opened the app. */
export function useSignInForm(): { form: Form<Values>; isSetup: boolean } {
  const { signIn } = useSession();
  const [linkedCode] = useState(codeInLink);
  const form = useForm({
    schema: signInSchema,
    initialValues: {
      identity: '',
      password: '',
      hasCode: linkedCode !== null,
      code: linkedCode ?? '',
      displayName: '',
    },
    toInput: ({ identity, password, hasCode, code, displayName }) => ({
      identity,
      password,
      ...(hasCode && { code: code.trim(), displayName: displayName.trim() || undefined }),
    }),
    async onSubmit(input) {
      if (input.code === '') refuseField('code', 'required');
      if (linkedCode !== null) clearAddressBar();
      await signIn(input);
    },
  });
  return { form, isSetup: linkedCode !== null };
}
