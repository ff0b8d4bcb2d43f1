export { MixSheetScreen as default } from '@/screens/runs/MixSheetScreen';
