export { ScreenStack as default } from '@/ui/ScreenStack';

export const unstable_settings = { anchor: 'tools' };
