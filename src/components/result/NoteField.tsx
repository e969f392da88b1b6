import { MAX_NOTE_LENGTH } from '../../domain/result';
import { TextField, type TextFieldProps } from '../TextField';

export function NoteField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>) {
  return (
    <TextField
      label="Note"
      placeholder="Add a note"
      multiline
      submitBehavior="blurAndSubmit"
      maxLength={MAX_NOTE_LENGTH}
      suffix={`${props.value.length}/${MAX_NOTE_LENGTH}`}
      {...props}
    />
  );
}
