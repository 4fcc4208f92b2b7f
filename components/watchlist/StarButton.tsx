import { memo, useCallback, useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useText } from '@/contexts/LanguageContext';
import { useWatchedCodes } from '@/hooks/useWatchlist';

import { AddToGroupSheet } from './AddToGroupSheet';

const Star = memo(function Star({ watched, onPress }: { watched: boolean; onPress: () => void }): ReactNode {
  const { t } = useText();
  return (
    <IconButton
      icon={watched ? 'star' : 'star-outline'}
      tone={watched ? 'accent' : 'dim'}
      label={t(watched ? 'watch.starred' : 'watch.star')}
      onPress={onPress}
    />
  );
});

/** Keeps the stock that it opened with, since a recycled row may be given another. */
function PressedSheet({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const [pressedCode] = useState(code);
  return <AddToGroupSheet code={pressedCode} onClose={onClose} />;
}

/** Filled when the stock is in any group. Its sheet exists only while open, so every row can afford a star. */
export function StarButton({ code }: { code: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);

  return (
    <>
      <Star watched={useWatchedCodes().has(code)} onPress={open} />
      {isOpen && <PressedSheet code={code} onClose={() => setIsOpen(false)} />}
    </>
  );
}
