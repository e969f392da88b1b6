import { useState } from 'react';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Section } from '../Section';
import { TextField } from '../TextField';

const CONFIRMATION_TEXT = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_TEXT} to confirm`;

interface Props {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DeleteAllSheet({ onConfirm, onDismiss }: Props) {
  const [text, setText] = useState('');
  return (
    <BottomSheet
      title="Delete all data?"
      message="Your profile, settings and every result will be removed from this phone and your watch. This can't be undone."
      onDismiss={onDismiss}
    >
      <Section title={FIELD_LABEL}>
        <TextField
          label={FIELD_LABEL}
          value={text}
          onChangeText={setText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
      <Button
        label="Delete everything"
        variant="danger"
        icon="trash-outline"
        disabled={text.trim().toUpperCase() !== CONFIRMATION_TEXT}
        onPress={onConfirm}
      />
    </BottomSheet>
  );
}
