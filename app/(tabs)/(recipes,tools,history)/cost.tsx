export { CostCalculatorScreen as default } from '@/screens/tools/CostCalculatorScreen';
