import { Section } from './Section';
import { TextField, type TextFieldProps } from './TextField';

export function NumberField(props: TextFieldProps) {
  return (
    <Section title={props.label}>
      <TextField variant="figure" inputMode="numeric" {...props} />
    </Section>
  );
}
