import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { ProfileForm } from '../components/ProfileForm';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { useIsCompactWindow } from '../components/useIsCompactWindow';
import { EMPTY_PROFILE } from '../domain/profile';
import { useAppDispatch } from '../hooks/useAppStore';
import { useProfileForm } from '../hooks/useProfileForm';
import { saveProfile } from '../store/thunks/dataThunks';
import { spacing } from '../theme';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const { formProps, submitForm } = useProfileForm();
  const isCompact = useIsCompactWindow();
  const headlineVariant = isCompact ? 'title' : 'headline';

  return (
    <Screen
      footer={
        <>
          <Row justify="center">
            <Icon name="lock-closed" color="secondary" size={16} />
            <AppText variant={isCompact ? 'small' : 'caption'} color="textMuted">
              No account. Your data stays with you.
            </AppText>
          </Row>
          <Button label="Save" onPress={submitForm} />
          <Button
            label="Skip for now"
            variant="text"
            onPress={() => dispatch(saveProfile(EMPTY_PROFILE))}
          />
        </>
      }
    >
      {!isCompact && (
        <View style={styles.logo}>
          <Logo size={64} />
        </View>
      )}
      <View accessible role="heading">
        <AppText variant={headlineVariant}>Beat the bleep.</AppText>
        <AppText variant={headlineVariant} color="primary">
          Know your fitness.
        </AppText>
      </View>
      <AppText color="textMuted" style={!isCompact && styles.introduction}>
        Tell us a little about you. It is used only for your VO₂max estimate.
      </AppText>
      <ProfileForm {...formProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginTop: spacing.xl, marginBottom: spacing.xs },
  introduction: { marginBottom: spacing.xs },
});
