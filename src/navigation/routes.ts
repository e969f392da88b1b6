import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RunStep } from '../store/selectors/runSelectors';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = Record<RunStep, undefined> & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  FreePace: undefined;
  Guide: undefined;
  Profile: undefined;
  Target: undefined;
  DataTransfer: undefined;
  ResultDetail: { id: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
