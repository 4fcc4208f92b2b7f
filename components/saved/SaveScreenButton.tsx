import { useState, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';

import { QuerySummary } from '@/components/search/QuerySummary';
import { IconButton } from '@/components/ui/IconButton';
import { NameForm } from '@/components/ui/NameForm';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/contexts/LanguageContext';
import { isSameScreen, MAX_SAVED_SCREENS } from '@/domain/search';
import { saveScreen, useSavedScreens } from '@/hooks/useSavedScreens';
import { useSearchQuery } from '@/hooks/useSearch';

import { EditScreenSheet } from './EditScreenSheet';

/** Saves the current query under a name or, if it is saved already, opens that screen's options. */
export function SaveScreenButton(): ReactNode {
  const { t } = useText();
  const query = useSearchQuery();
  const screens = useSavedScreens();
  const [sheet, setSheet] = useState<'save' | 'edit'>();
  const saved = screens.find((screen) => isSameScreen(screen.query, query));
  const close = (): void => setSheet(undefined);

  function save(name: string): void {
    close();
    saveScreen(name, query);
    Toast.show({ text1: t('saved.done') });
  }

  return (
    <>
      {saved ? (
        <IconButton
          icon="bookmark"
          tone="accent"
          label={t('saved.edit', saved)}
          onPress={() => setSheet('edit')}
        />
      ) : (
        <IconButton icon="bookmark-outline" label={t('saved.save')} onPress={() => setSheet('save')} />
      )}
      <Sheet open={sheet === 'save'} onClose={close} title={t('saved.save')}>
        <QuerySummary query={query} />
        {screens.length >= MAX_SAVED_SCREENS && !saved ? (
          <Notice icon="alert-circle" tone="attention" text={t('saved.full', { max: MAX_SAVED_SCREENS })} />
        ) : (
          <NameForm
            autoFocus
            label={t('saved.name')}
            placeholder={t('saved.example')}
            submitLabel={t('common.save')}
            takenNames={screens.map(({ name }) => name)}
            onSubmit={save}
          />
        )}
      </Sheet>
      {sheet === 'edit' && saved && <EditScreenSheet screen={saved} onClose={close} />}
    </>
  );
}
