import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BackupRow } from '@/features/backup/components/BackupRow';
import { useAppNavigation } from '@/features/routes';
import { SubscriptionSection } from '@/features/subscription/components/SubscriptionSection';
import { useSettings } from '@/hooks/use-settings';
import { useServices } from '@/providers/app-context';
import { PreferencesSection } from '../components/PreferencesSection';
import { useUpdateSettings } from '../hooks/use-update-settings';

function RecordsSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Your records" />
      <ListGroup>
        <BackupRow />
        <ListRow
          icon="book-outline"
          title="Logbook export"
          subtitle="For ForeFlight or MyFlightbook"
          onPress={() => navigation.navigate('LogbookExport', {})}
        />
      </ListGroup>
    </>
  );
}

function PrivacySection(): ReactNode {
  const navigation = useAppNavigation();
  const { isCrashLogEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionHeader title="Privacy and terms" />
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          title="Privacy"
          subtitle="Tailsheet collects no data"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SwitchRow
          icon="bug-outline"
          title="Crash reports"
          subtitle="Never uploaded"
          value={isCrashLogEnabled}
          onChange={(value) => updateSettings({ isCrashLogEnabled: value })}
        />
        <ListRow
          icon="list-outline"
          title="Crash log"
          onPress={() => navigation.navigate('CrashLog')}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
      </ListGroup>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <Screen title="Settings" isTab isWide>
      <Columns
        first={
          <>
            <SubscriptionSection />
            <PreferencesSection />
          </>
        }
        second={
          <>
            <RecordsSection />
            <PrivacySection />
            <AppText variant="caption" color="muted" align="center">
              {`Tailsheet ${appVersion}`}
            </AppText>
          </>
        }
      />
    </Screen>
  );
}
