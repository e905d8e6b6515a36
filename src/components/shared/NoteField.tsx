import type { ReactElement } from 'react';
import { TextField } from './TextField';

const MAX_NOTE_LENGTH = 500;

interface NoteFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (note: string) => void;
}

export function NoteField(props: NoteFieldProps): ReactElement {
  return (
    <TextField
      multiline
      label="Note (optional)"
      maxLength={MAX_NOTE_LENGTH}
      counterLimit={MAX_NOTE_LENGTH}
      {...props}
    />
  );
}
