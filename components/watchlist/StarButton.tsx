import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useText } from '@/contexts/LanguageContext';
import { useIsWatched } from '@/hooks/useWatchlist';

import { AddToGroupSheet } from './AddToGroupSheet';

/** Filled when the stock is in any group. Its sheet exists only while open, so every row can afford a star. */
export function StarButton({ code }: { code: string }): ReactNode {
  const { t } = useText();
  const watched = useIsWatched(code);
  // A recycled row may be given another stock while the sheet is open.
  const [pressedCode, setPressedCode] = useState<string>();

  return (
    <>
      <IconButton
        icon={watched ? 'star' : 'star-outline'}
        tone={watched ? 'accent' : 'dim'}
        label={t(watched ? 'watch.starred' : 'watch.star')}
        onPress={() => setPressedCode(code)}
      />
      {pressedCode !== undefined && (
        <AddToGroupSheet code={pressedCode} onClose={() => setPressedCode(undefined)} />
      )}
    </>
  );
}
