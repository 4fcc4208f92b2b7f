import type { ReactNode } from 'react';

import { NameForm } from '@/components/ui/NameForm';
import { Notice } from '@/components/ui/Notice';
import { useText } from '@/contexts/LanguageContext';
import { hasRoomForGroup, MAX_GROUPS, takenNames, type WatchGroup } from '@/domain/watchlist';
import { createGroup, useWatchGroups } from '@/hooks/useWatchlist';

interface Props {
  label: string;
  autoFocus?: boolean;
  onCreated: (group: Pick<WatchGroup, 'id' | 'name'>) => void;
}

export function NewGroupForm({ onCreated, ...rest }: Props): ReactNode {
  const { t } = useText();
  const groups = useWatchGroups();
  if (!hasRoomForGroup(groups)) {
    return (
      <Notice icon="information-circle" tone="muted" text={t('watch.groupLimit', { max: MAX_GROUPS })} />
    );
  }
  return (
    <NameForm
      placeholder={t('watch.nameExample')}
      submitLabel={t('watch.create')}
      takenNames={takenNames(groups)}
      onSubmit={(name) => onCreated({ id: createGroup(name), name })}
      {...rest}
    />
  );
}
