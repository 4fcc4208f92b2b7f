import { memo, useCallback, type ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { useText } from '@/contexts/LanguageContext';
import { findStock } from '@/domain/snapshot';
import { useSnapshotState } from '@/hooks/useSnapshot';
import { useWatchedName } from '@/hooks/useWatchlist';

import { Liftable } from './Liftable';
import { ListedStock } from './ListedStock';
import { MissingStock } from './MissingStock';

interface Props {
  code: string;
  dragGesture: PanGesture;
  onEdit: (code: string) => void;
}

/** A watched stock. Its button offers all that the long press does, for those who cannot or do not try it. */
export const WatchRow = memo(function WatchRow({ code, dragGesture, onEdit }: Props): ReactNode {
  const { t } = useText();
  const name = useWatchedName(code);
  const stock = useSnapshotState(({ held }) => held && findStock(held.index, code));
  const edit = useCallback(() => onEdit(code), [onEdit, code]);
  const button = (
    <IconButton icon="ellipsis-vertical" tone="dim" label={t('watch.editStock', { name })} onPress={edit} />
  );

  return (
    <Liftable dragGesture={dragGesture} onPutBack={edit}>
      {stock ? (
        <ListedStock stock={stock} accessory={button} />
      ) : (
        <MissingStock code={code} name={name} accessory={button} />
      )}
    </Liftable>
  );
});
