import type { settings as source } from '@/locales/ko/settings';
import type { Translation } from '@/locales/types';

export const settings = {
  'settings.theme': 'Theme',
  'settings.theme.light': 'Light',
  'settings.theme.dark': 'Dark',
  'settings.theme.system': 'System',
  'settings.language': 'Language',
  'settings.language.ko': '한국어',
  'settings.language.en': 'English',
  'settings.language.system': 'Device',
  'settings.textSize': 'Text size',
  'settings.textSize.small': 'Small',
  'settings.textSize.standard': 'Standard',
  'settings.textSize.large': 'Large',
  'settings.textSize.preview': 'Text appears at this size.',

  'settings.data': 'Market data',
  'settings.data.date': 'Data date',
  'settings.data.close': '{date} close',
  'settings.data.none': 'Not loaded yet',
  'settings.data.published': 'Published',
  'settings.data.koreaTime': '{date} {time} KST',
  'settings.data.covers': 'Covers',
  'settings.data.hint':
    'Each trading day’s close is published early the next morning. Loading it needs an internet connection.',
  'settings.data.check': 'Check for newer data',

  'settings.privacy': 'Privacy',
  'settings.tracking': 'Ad tracking',
  'settings.tracking.granted': 'Allowed',
  'settings.tracking.denied': 'Not allowed',
  'settings.tracking.pending': 'Not answered yet',
  'settings.ads.personalised': 'Ads may be personalised. You can change this in your device’s settings.',
  'settings.ads.general': 'The ads in this app are not personalised.',
  'settings.storage': 'Your data',
  'settings.storage.device': 'On this device only',
  'settings.storage.hint':
    'Watchlists, searches and settings are never sent anywhere or backed up. Deleting the app removes them.',

  'settings.about': 'About',
  'settings.version': 'App version',
  'settings.fontCredit': 'Pretendard typeface © 2021 Kil Hyung-jin, under the SIL Open Font License 1.1.',

  'disclaimer.title': 'Disclaimer',
  'disclaimer.information': 'This is an information tool',
  'disclaimer.information.detail':
    'It is not investment advice, a buy or sell recommendation, or a profit guarantee.',
  'disclaimer.mechanical': 'Detections may be wrong',
  'disclaimer.mechanical.detail':
    'They are mechanical, algorithmic judgements. Forming patterns are not confirmed and may fail.',
  'disclaimer.delayed': 'Prices are not live',
  'disclaimer.delayed.detail':
    'Data is the previous trading day’s close, one business day behind. No orders can be placed.',
  'disclaimer.responsibility': 'The decision is yours',
  'disclaimer.responsibility.detail':
    'You bear responsibility for your investment decisions and their results.',

  'crash.title': 'Something went wrong',
  'crash.message': 'This screen could not be shown. Your watchlists and settings are safe.',
} satisfies Translation<typeof source>;
