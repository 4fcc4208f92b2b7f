import type { ComponentProps, ReactNode } from 'react';

import { DataNotices as ShippedNotices } from '@/components/shell/DataNotices';
import { Text } from '@/components/ui/Text';
import { tint } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';

const WORDS = {
  ko: '샘플 데이터 · 가상의 종목과 가격입니다',
  en: 'Sample data · fictional stocks and prices',
};

/** Marks every screen while the app shows the sample market. */
export function DataNotices(props: ComponentProps<typeof ShippedNotices>): ReactNode {
  const { language } = useText();
  const { colors } = useTheme();
  return (
    <>
      <Text
        variant="badge"
        tone="attention"
        style={[tint(colors.attention), { textAlign: 'center', padding: 2 }]}
      >
        {WORDS[language]}
      </Text>
      <ShippedNotices {...props} />
    </>
  );
}
