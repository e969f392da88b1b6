import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useAppSelector } from '../hooks/useAppStore';
import { useWriteFailureToast } from '../hooks/useWriteFailureToast';
import { CountdownScreen } from '../screens/CountdownScreen';
import { DataTransferScreen } from '../screens/DataTransferScreen';
import { EarlyStopScreen } from '../screens/EarlyStopScreen';
import { FreePaceScreen } from '../screens/FreePaceScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaceSummaryScreen } from '../screens/PaceSummaryScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ResultDetailScreen } from '../screens/ResultDetailScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { RunScreen } from '../screens/RunScreen';
import { TargetScreen } from '../screens/TargetScreen';
import { selectNeedsOnboarding } from '../store/selectors/storageSelectors';
import { colors } from '../theme';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
  },
};

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const needsOnboarding = useAppSelector(selectNeedsOnboarding);
  useWriteFailureToast();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {needsOnboarding ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="FreePace" component={FreePaceScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Target" component={TargetScreen} />
            <Stack.Screen name="DataTransfer" component={DataTransferScreen} />
            <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
            <Stack.Group screenOptions={{ animation: 'fade', animationDuration: 200 }}>
              <Stack.Screen name="Countdown" component={CountdownScreen} />
              <Stack.Screen name="Run" component={RunScreen} options={{ gestureEnabled: false }} />
              <Stack.Screen name="Result" component={ResultScreen} />
              <Stack.Screen name="EarlyStop" component={EarlyStopScreen} />
              <Stack.Screen name="PaceSummary" component={PaceSummaryScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
