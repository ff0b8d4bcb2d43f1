export { LaunchRedirect as default } from '@/screens/shell/LaunchRedirect';
