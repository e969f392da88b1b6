import { NumberField } from './NumberField';
import { Section } from './Section';
import { SegmentedControl, type SegmentOption } from './SegmentedControl';
import type { TextFieldProps } from './TextField';
import { AGE_RANGE_YEARS, type Sex } from '../domain/profile';

const SEX_OPTIONS: SegmentOption<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unspecified', label: 'Unspecified' },
];

interface Props {
  ageFieldProps: Omit<TextFieldProps, 'label'>;
  sex: Sex;
  onSexChange: (sex: Sex) => void;
}

export function ProfileForm({ ageFieldProps, sex, onSexChange }: Props) {
  const { min, max } = AGE_RANGE_YEARS;
  return (
    <>
      <NumberField label="Age" suffix={`years, ${min}–${max}`} {...ageFieldProps} />
      <Section title="Sex">
        <SegmentedControl label="Sex" options={SEX_OPTIONS} value={sex} onChange={onSexChange} />
      </Section>
    </>
  );
}
