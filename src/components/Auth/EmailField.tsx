import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '@/components/shared';

export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  return (
    <TextField
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
