import type { ReactElement } from 'react';
import { TextField } from '@/components/shared';

interface DecimalFieldProps {
  label: string;
  value: string;
  suffix: string;
  hint?: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export function DecimalField(props: DecimalFieldProps): ReactElement {
  return <TextField inputMode="decimal" returnKeyType="done" autoCorrect={false} {...props} />;
}
