import { useState, type ReactNode } from 'react';

import { QuerySummary } from '@/components/search/QuerySummary';
import { Button } from '@/components/ui/Button';
import { ConfirmDelete } from '@/components/ui/ConfirmDelete';
import { NameForm } from '@/components/ui/NameForm';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/contexts/LanguageContext';
import { isSameScreen, type SavedScreen } from '@/domain/search';
import { changeScreen, deleteScreen, useSavedScreens } from '@/hooks/useSavedScreens';
import { useSearchQuery } from '@/hooks/useSearch';

/** Renames, updates or deletes a saved screen. It is open for as long as it is rendered. */
export function EditScreenSheet({
  screen,
  onClose,
}: {
  screen: SavedScreen;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const query = useSearchQuery();
  const others = useSavedScreens().filter(({ id }) => id !== screen.id);
  const [confirming, setConfirming] = useState(false);

  function rename(name: string): void {
    changeScreen(screen.id, { name });
    onClose();
  }

  function remove(): void {
    deleteScreen(screen.id);
    onClose();
  }

  return (
    <>
      <Sheet open onClose={onClose} title={screen.name}>
        <QuerySummary query={screen.query} />
        <NameForm
          label={t('saved.name')}
          submitLabel={t('common.rename')}
          initialName={screen.name}
          takenNames={others.map(({ name }) => name)}
          onSubmit={rename}
        />
        {query.conditions.length > 0 && !isSameScreen(query, screen.query) && (
          <Button
            variant="neutral"
            label={t('saved.update')}
            onPress={() => changeScreen(screen.id, { query })}
          />
        )}
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('saved.delete')}
          onPress={() => setConfirming(true)}
        />
      </Sheet>
      {confirming && (
        <ConfirmDelete
          title={t('saved.deleteTitle')}
          message={t('saved.deleteMessage', { name: screen.name })}
          onConfirm={remove}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
