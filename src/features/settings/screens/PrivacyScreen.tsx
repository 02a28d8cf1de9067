import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { STORE } from '@/features/subscription/store-details';
import { type Topic, TopicList } from '../components/TopicList';

const ANDROID_BACKUP_TOPIC: Topic = {
  icon: 'cloud-offline-outline',
  title: 'No cloud backup',
  text: "Tailsheet is left out of Android's cloud backup. Export a backup from Settings before you change phones or uninstall.",
};

const ICLOUD_BACKUP_TOPIC: Topic = {
  icon: 'cloud-outline',
  title: 'Your iCloud device backup',
  text: "If iCloud Backup is on, your device's own backup includes Tailsheet's records and photos, so a new iPhone or iPad keeps them. We can't see it. You can leave Tailsheet out in your iCloud settings.",
};

const TOPICS: Topic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Stored on this device',
    text: 'Trips, people, expenses and photos are kept in the app. Deleting the app deletes them.',
  },
  {
    icon: 'paper-plane-outline',
    title: 'Sent only by you',
    text: 'Reports and backups leave through your own mail, messages or share sheet, to the people you choose.',
  },
  Platform.OS === 'android' ? ANDROID_BACKUP_TOPIC : ICLOUD_BACKUP_TOPIC,
  {
    icon: 'camera-outline',
    title: 'Camera and photos',
    text: 'Used only when you add a receipt or a squawk photo. Saved photos carry no location.',
  },
  {
    icon: 'card-outline',
    title: 'Purchases',
    text: `Tailsheet asks ${STORE.name} for prices and whether you subscribe. It sends no trip data, and never sees your name or card.`,
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    text: 'Off unless you turn them on. The log holds no trip data and stays here until you send or clear it.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      <Card isTinted title="Tailsheet collects no data">
        <AppText color="muted">There is no account, no server, no analytics and no ads.</AppText>
      </Card>
      <Card>
        <TopicList topics={TOPICS} />
      </Card>
    </Screen>
  );
}
