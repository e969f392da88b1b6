import { AppText } from '../components/AppText';
import { ButtonRow } from '../components/ButtonRow';
import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Section } from '../components/Section';
import { RestoreOutcomeSheet } from '../components/settings/RestoreOutcomeSheet';
import { StorageFaultBanner } from '../components/StorageFaultBanner';
import { formatCount } from '../domain/format';
import { useAppSelector } from '../hooks/useAppStore';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useDataTransfer } from '../hooks/useDataTransfer';
import { useStorageFault } from '../hooks/useStorageFault';
import { selectResultsNewestFirst } from '../store/selectors/resultSelectors';

export function DataTransferScreen() {
  const closeScreen = useCloseScreen();
  const storageFaultProps = useStorageFault();
  const transfer = useDataTransfer();
  const resultCount = useAppSelector(selectResultsNewestFirst).length;
  const isExportDisabled = resultCount === 0 || transfer.isBusy;

  return (
    <Screen header={<ScreenHeader title="Export and restore" onBack={closeScreen} />}>
      <StorageFaultBanner {...storageFaultProps} />
      <AppText color="textMuted">
        Turnline has no cloud, so a new phone starts empty. Save a backup somewhere safe to take
        your results with you.
      </AppText>
      <Section
        title={
          resultCount === 0
            ? 'No results to export'
            : `Export ${formatCount(resultCount, 'result')}`
        }
      >
        <ListGroup>
          <ButtonRow
            icon="archive-outline"
            iconColor="primary"
            title="Save a backup"
            description="A file that Turnline can restore"
            disabled={isExportDisabled}
            onPress={() => transfer.startExport('backup')}
          />
          <ButtonRow
            icon="grid-outline"
            iconColor="primary"
            title="Share a spreadsheet"
            description="A CSV file for you or your coach"
            disabled={isExportDisabled}
            onPress={() => transfer.startExport('csv')}
          />
        </ListGroup>
      </Section>
      <Section title="Restore">
        <ListGroup>
          <ButtonRow
            icon="download-outline"
            iconColor="secondary"
            title="Restore from a backup"
            description="Adds only what is missing"
            disabled={transfer.isBusy}
            onPress={transfer.startRestore}
          />
        </ListGroup>
      </Section>
      {transfer.restoreOutcome && (
        <RestoreOutcomeSheet
          outcome={transfer.restoreOutcome}
          onDismiss={transfer.dismissRestoreOutcome}
        />
      )}
    </Screen>
  );
}
