import type { shell as source } from '@/locales/ko/shell';
import type { Translation } from '@/locales/types';

export const shell = {
  'app.name': 'Neckline',
  'app.tagline': 'Korean stocks by pattern',

  'tab.search': 'Search',
  'tab.market': 'Market',
  'tab.watchlist': 'Watchlist',
  'shell.lookUp': 'Find a stock',
  'shell.settings': 'Settings',
  'shell.ad': 'Ad',

  'common.ok': 'OK',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.done': 'Done',
  'common.save': 'Save',
  'common.rename': 'Rename',
  'common.delete': 'Delete',
  'common.back': 'Back',
  'common.retry': 'Try again',
  'common.loading': 'Loading…',
  'common.stocks': '{count} {count|stock|stocks}',

  'market.KOSPI': 'KOSPI',
  'market.KOSDAQ': 'KOSDAQ',
  'stock.notTraded': 'Not traded',

  'sort.title': 'Sort',
  'sort.cap_desc': 'Market cap: high to low',
  'sort.cap_asc': 'Market cap: low to high',
  'sort.chg_desc': 'Change %: high to low',
  'sort.chg_asc': 'Change %: low to high',
  'sort.value_desc': 'Most traded value',
  'sort.quality_desc': 'Best pattern quality',
  'sort.recent': 'Newest signal',
  'sort.brief.cap_desc': 'Cap ↓',
  'sort.brief.cap_asc': 'Cap ↑',
  'sort.brief.chg_desc': 'Change ↓',
  'sort.brief.chg_asc': 'Change ↑',
  'sort.brief.value_desc': 'Traded',
  'sort.brief.quality_desc': 'Quality',
  'sort.brief.recent': 'Newest',

  'data.asOf': 'Data as of {date} close',
  'data.offline': 'Offline – data as of {date}',
  'data.delayed': 'Delayed – Data as of {date} close',
  'data.outdatedApp': 'Update the app for newer data – data as of {date}',
  'data.newer': 'Newer data available',
  'data.refresh': 'Refresh',
  'data.updated': 'Updated to the {date} close',
  'data.current': 'You have the latest data',

  'gate.offline.title': 'Could not load market data',
  'gate.offline.message': 'Check your connection. After one download, search works offline too.',
  'gate.unpublished.title': 'No market data yet',
  'gate.unpublished.message': 'Closing prices are published early each morning. Check again later.',
  'gate.outdatedApp.title': 'Update the app',
  'gate.outdatedApp.message':
    'This version cannot read the latest data. Your watchlists stay when you update.',

  'name.blank': 'Enter a name.',
  'name.tooLong': 'Use at most {max} characters.',
  'name.taken': 'That name already exists.',
  'name.notSaved': 'Nothing was saved. Check the name.',

  'storage.unreadable': 'Some saved data could not be read. It is kept on this device as it was.',
  'storage.unsaved': 'Could not save to this device. Free some space and try again.',

  'lost.title': 'This screen does not exist',
  'lost.home': 'Go to Search',
} satisfies Translation<typeof source>;
