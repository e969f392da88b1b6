import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../components/AppText';
import { ButtonRow } from '../components/ButtonRow';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { ProtocolPicker } from '../components/ProtocolPicker';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { DeleteAllSheet } from '../components/settings/DeleteAllSheet';
import { RunSettingsGroup } from '../components/settings/RunSettingsGroup';
import { WatchStatusRow } from '../components/settings/WatchStatusRow';
import { StorageFaultBanner } from '../components/StorageFaultBanner';
import { formatProfile, formatProtocolScore } from '../domain/format';
import type { Settings } from '../domain/settings';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { useStorageFault } from '../hooks/useStorageFault';
import { useToday } from '../hooks/useToday';
import { settingsChanged } from '../store/slices/settingsSlice';
import { deleteAllData } from '../store/thunks/dataThunks';

export function SettingsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { appVersion } = useServices();
  const today = useToday();
  const storageFaultProps = useStorageFault();
  const profile = useAppSelector((state) => state.profile);
  const settings = useAppSelector((state) => state.settings);
  const watchStatus = useAppSelector((state) => state.watch.status);
  const lastSyncAt = useAppSelector((state) => state.results.lastWatchSyncAt);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const changeSettings = (changes: Partial<Settings>) => dispatch(settingsChanged(changes));

  return (
    <Screen>
      <AppText role="heading" variant="title">
        Settings
      </AppText>
      <StorageFaultBanner {...storageFaultProps} />
      <ListGroup>
        <ButtonRow
          icon="person-outline"
          title="Profile"
          value={formatProfile(profile)}
          onPress={() => navigation.navigate('Profile')}
        />
        <ButtonRow
          icon="flag-outline"
          title="Target"
          value={settings.target ? formatProtocolScore(settings.target) : 'None'}
          onPress={() => navigation.navigate('Target')}
        />
      </ListGroup>
      <Section title="During a run">
        <RunSettingsGroup settings={settings} onChange={changeSettings} />
      </Section>
      <ProtocolPicker
        value={settings.protocolId}
        onChange={(protocolId) => changeSettings({ protocolId })}
      />
      <Section title="Watch">
        <ListGroup>
          <WatchStatusRow status={watchStatus} lastSyncAt={lastSyncAt} today={today} />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ButtonRow
            icon="share-outline"
            title="Export and restore"
            onPress={() => navigation.navigate('DataTransfer')}
          />
          <ButtonRow
            icon="trash-outline"
            iconColor="danger"
            title="Delete all data"
            titleColor="danger"
            accessory={null}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </ListGroup>
      </Section>
      <Section title="About">
        <ListGroup>
          <ListRow
            icon="lock-closed"
            iconColor="secondary"
            title="Turnline collects no data"
            description="There is no account and no server. Your profile and results stay on this phone and your watch, unless you export them."
          />
          <ListRow icon="information-circle-outline" title="Version" value={appVersion} />
        </ListGroup>
      </Section>
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          onConfirm={() => dispatch(deleteAllData())}
          onDismiss={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
