import type { ReactNode } from 'react';
import type { Tone } from '@/theme/colors';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  isSelected?: boolean;
  /** Called after the sheet has closed. */
  onPress(): void;
};

export type Menu = { title: string; message?: string; items: MenuItem[] };

type Props = Menu & { onClose(item: MenuItem | null): void };

export function MenuSheet({ title, message, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      {message && <AppText color="muted">{message}</AppText>}
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.detail}
            icon={item.icon}
            tone={item.tone}
            aria-label={item.isSelected ? `${item.label}, selected` : item.label}
            endIcon={item.isSelected && <Icon name="checkmark" />}
            hasChevron={false}
            onPress={() => onClose(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
