import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ProfileForm } from '../components/ProfileForm';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileScreen() {
  const closeScreen = useCloseScreen();
  const { formProps, submitForm } = useProfileForm(closeScreen);
  return (
    <Screen
      header={<ScreenHeader title="Profile" onBack={closeScreen} />}
      footer={<Button label="Save profile" onPress={submitForm} />}
    >
      <ProfileForm {...formProps} />
      <AppText variant="caption" color="textMuted">
        Under-18s get a VO₂max formula that allows for age. Your sex is kept with each result but
        doesn&apos;t change the estimate. Saved results stay as they are.
      </AppText>
    </Screen>
  );
}
