import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { adProvider, type AdProvider, type TrackingConsent } from '@/integrations/ads/adProvider';
import { prefsStore } from '@/services/prefs';

interface Ads {
  AdBanner: AdProvider['AdBanner'];
  consent: TrackingConsent | 'pending';
}

const AdsContext = createContext<Ads | null>(null);

/** Asks for the tracking permission once the disclaimer is out of the way. */
export function AdsProvider({ children }: PropsWithChildren): ReactNode {
  const mayAsk = useStore(prefsStore, (prefs) => prefs.disclaimerAccepted);
  const [consent, setConsent] = useState<Ads['consent']>('pending');

  useEffect(() => {
    if (mayAsk) adProvider.requestTracking().then(setConsent, () => setConsent('denied'));
  }, [mayAsk]);

  const ads = useMemo(() => ({ AdBanner: adProvider.AdBanner, consent }), [consent]);
  return <AdsContext value={ads}>{children}</AdsContext>;
}

export function useAds(): Ads {
  const ads = use(AdsContext);
  if (!ads) throw new Error('useAds needs an AdsProvider');
  return ads;
}
