import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useBackupStartup } from '@/features/backup/hooks/use-backup-startup';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { ChecklistEditorScreen } from '@/features/checklists/screens/ChecklistEditorScreen';
import { ChecklistItemEditorScreen } from '@/features/checklists/screens/ChecklistItemEditorScreen';
import { ChecklistsScreen } from '@/features/checklists/screens/ChecklistsScreen';
import { PostflightScreen } from '@/features/checklists/screens/PostflightScreen';
import { ExpenseEditorScreen } from '@/features/expenses/screens/ExpenseEditorScreen';
import { TripExpensesScreen } from '@/features/expenses/screens/TripExpensesScreen';
import { useResumePendingSend } from '@/features/export/hooks/use-resume-pending-send';
import { ExportScreen } from '@/features/export/screens/ExportScreen';
import { LegEditorScreen } from '@/features/legs/screens/LegEditorScreen';
import { AircraftEditorScreen } from '@/features/library/screens/AircraftEditorScreen';
import { AircraftScreen } from '@/features/library/screens/AircraftScreen';
import { CounterHistoryScreen } from '@/features/library/screens/CounterHistoryScreen';
import { ExpenseTypeEditorScreen } from '@/features/library/screens/ExpenseTypeEditorScreen';
import { LibraryListScreen } from '@/features/library/screens/LibraryListScreen';
import { PassengerEditorScreen } from '@/features/library/screens/PassengerEditorScreen';
import { PaymentTypeEditorScreen } from '@/features/library/screens/PaymentTypeEditorScreen';
import { PilotEditorScreen } from '@/features/library/screens/PilotEditorScreen';
import { LogbookExportScreen } from '@/features/logbook/screens/LogbookExportScreen';
import { usePhotoCleanup } from '@/features/photos/hooks/use-photo-cleanup';
import { useResumeCapture } from '@/features/photos/hooks/use-resume-capture';
import type { RootStackParams } from '@/features/routes';
import { useCrashLogging } from '@/features/settings/hooks/use-crash-logging';
import { CrashLogScreen } from '@/features/settings/screens/CrashLogScreen';
import { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
import { TermsScreen } from '@/features/settings/screens/TermsScreen';
import { SquawkEditorScreen } from '@/features/squawks/screens/SquawkEditorScreen';
import { TripSquawksScreen } from '@/features/squawks/screens/TripSquawksScreen';
import { useEntitlementRefresh } from '@/features/subscription/hooks/use-entitlement-refresh';
import { PaywallScreen } from '@/features/subscription/screens/PaywallScreen';
import { TrendEntryScreen } from '@/features/trends/screens/TrendEntryScreen';
import { TrendExportScreen } from '@/features/trends/screens/TrendExportScreen';
import { TripTrendsScreen } from '@/features/trends/screens/TripTrendsScreen';
import { AircraftTripsScreen } from '@/features/trips/screens/AircraftTripsScreen';
import { BeginValuesScreen } from '@/features/trips/screens/BeginValuesScreen';
import { CloseTripScreen } from '@/features/trips/screens/CloseTripScreen';
import { OwedTripsScreen } from '@/features/trips/screens/OwedTripsScreen';
import { TripScreen } from '@/features/trips/screens/TripScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  useCrashLogging();
  useBackupStartup();
  useEntitlementRefresh();
  usePhotoCleanup();
  useResumeCapture();
  useResumePendingSend();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="BeginValues" component={BeginValuesScreen} />
      <Stack.Screen name="CloseTrip" component={CloseTripScreen} />
      <Stack.Screen name="OwedTrips" component={OwedTripsScreen} />
      <Stack.Screen name="AircraftTrips" component={AircraftTripsScreen} />
      <Stack.Screen name="LegEditor" component={LegEditorScreen} />
      <Stack.Screen name="LogbookExport" component={LogbookExportScreen} />
      <Stack.Screen name="TripSquawks" component={TripSquawksScreen} />
      <Stack.Screen name="SquawkEditor" component={SquawkEditorScreen} />
      <Stack.Screen name="Postflight" component={PostflightScreen} />
      <Stack.Screen name="Checklists" component={ChecklistsScreen} />
      <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
      <Stack.Screen name="ChecklistItemEditor" component={ChecklistItemEditorScreen} />
      <Stack.Screen name="TripTrends" component={TripTrendsScreen} />
      <Stack.Screen name="TrendEntry" component={TrendEntryScreen} />
      <Stack.Screen name="TrendExport" component={TrendExportScreen} />
      <Stack.Screen name="TripExpenses" component={TripExpensesScreen} />
      <Stack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="LibraryList" component={LibraryListScreen} />
      <Stack.Screen name="Aircraft" component={AircraftScreen} />
      <Stack.Screen name="AircraftEditor" component={AircraftEditorScreen} />
      <Stack.Screen name="CounterHistory" component={CounterHistoryScreen} />
      <Stack.Screen name="PilotEditor" component={PilotEditorScreen} />
      <Stack.Screen name="PassengerEditor" component={PassengerEditorScreen} />
      <Stack.Screen name="ExpenseTypeEditor" component={ExpenseTypeEditorScreen} />
      <Stack.Screen name="PaymentTypeEditor" component={PaymentTypeEditorScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="CrashLog" component={CrashLogScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Navigator>
  );
}
