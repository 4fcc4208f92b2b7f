import type { FlashListProps } from '@shopify/flash-list';
import { ScrollView, type ScrollViewProps } from 'react-native';

export type Scrolling = Pick<
  FlashListProps<unknown>,
  'renderScrollComponent' | 'scrollEventThrottle' | 'drawDistance'
>;

/**
 * A scroll event renders the list anew, which costs as much as a row does, so it comes every other frame.
 * FlashList animates whatever it is given, and its default scroll view is animated already.
 */
export const SCROLLING: Scrolling = {
  renderScrollComponent: (props: ScrollViewProps) => <ScrollView {...props} />,
  scrollEventThrottle: 25,
};
