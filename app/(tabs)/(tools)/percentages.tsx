export { PercentCalculatorScreen as default } from '@/screens/tools/PercentCalculatorScreen';
