import { memo, type ReactNode } from 'react';

import { StockRow } from '@/components/list/StockRow';
import { IconButton } from '@/components/ui/IconButton';
import type { Stock } from '@/domain/market';
import { useMembership } from '@/hooks/useWatchlist';

/** A stock that a tap adds to the group or takes out of it. Its mark does the same, so screen readers skip it. */
export const MemberRow = memo(function MemberRow({
  stock,
  groupId,
}: {
  stock: Stock;
  groupId: string;
}): ReactNode {
  const { isMember, toggle } = useMembership({ groupId, code: stock.code });
  const mark = (
    <IconButton
      aria-hidden
      tabIndex={-1}
      label={stock.name}
      icon={isMember ? 'checkmark-circle' : 'add-circle-outline'}
      tone={isMember ? 'accent' : 'dim'}
      onPress={toggle}
    />
  );

  return (
    <StockRow
      stock={stock}
      role="checkbox"
      aria-checked={isMember}
      accessory={mark}
      outlined={isMember}
      onPress={toggle}
    />
  );
});
