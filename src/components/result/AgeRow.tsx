import { ButtonRow } from '../ButtonRow';
import { ListRow } from '../ListRow';

interface Props {
  ageYears: number | null;
  /** Omitted for a saved result, which never changes with the profile. */
  onEditProfile?: () => void;
}

export function AgeRow({ ageYears, onEditProfile }: Props) {
  const title = ageYears === null ? 'Estimated for an adult' : `Estimated for age ${ageYears}`;
  const rowProps = { icon: 'person-outline', title, titleColor: 'textMuted' } as const;

  if (!onEditProfile) return <ListRow {...rowProps} />;
  if (ageYears !== null) return <ButtonRow {...rowProps} onPress={onEditProfile} />;
  return (
    <ButtonRow
      icon="alert-circle"
      iconColor="highlight"
      title="Profile incomplete"
      titleColor="highlight"
      description={`${title}. Add your age.`}
      onPress={onEditProfile}
    />
  );
}
