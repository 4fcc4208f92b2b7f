import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore/lite';

// The lite client rejects when the server is out of reach; the full one answers with an empty result.
export const firestore = getFirestore(
  initializeApp({
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  }),
);
