export { PanToolsScreen as default } from '@/screens/tools/PanToolsScreen';
