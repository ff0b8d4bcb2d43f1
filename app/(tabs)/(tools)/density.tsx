export { DensityConverterScreen as default } from '@/screens/tools/DensityConverterScreen';
