import type { ConfigContext, ExpoConfig } from 'expo/config';

/** app.json is the release configuration. A development build also needs INTERNET to reach Metro. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT !== 'development') return config;
  const blockedPermissions = config.android?.blockedPermissions?.filter(
    (permission) => permission !== 'android.permission.INTERNET',
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
}
