import type { ReactElement } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface PassageProps {
  label: string;
  text: string | null;
}

/** Labelled text that is too long for a `Fact`. Without text it draws nothing. */
export function Passage({ label, text }: PassageProps): ReactElement | null {
  if (!text) return null;
  return (
    <Stack gap={2}>
      <Text variant="label">{label}</Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}
