export { UnitConverterScreen as default } from '@/screens/tools/UnitConverterScreen';
