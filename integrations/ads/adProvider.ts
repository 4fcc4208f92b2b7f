import type { ComponentType } from 'react';

export type TrackingConsent = 'granted' | 'denied';

export interface AdBannerProps {
  /** False unless the user allowed tracking. */
  personalised: boolean;
  onLoad: () => void;
  onError: () => void;
}

export interface AdProvider {
  AdBanner: ComponentType<AdBannerProps>;
  /** Shows the system's tracking prompt the first time, and afterwards gives the standing answer. */
  requestTracking(): Promise<TrackingConsent>;
}

/** The place for an ad vendor. With none, no ad loads, its space stays collapsed and nothing is tracked. */
export const adProvider: AdProvider = {
  AdBanner: () => null,
  requestTracking: async () => 'denied',
};
