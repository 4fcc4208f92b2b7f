/** Enough for Metro to make a release build, which then reaches no project. */
export const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder-project',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder-api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder-app-id',
};

/** Hermes has no compiler for Linux on Arm. */
export const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
