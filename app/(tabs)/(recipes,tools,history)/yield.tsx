export { YieldPlannerScreen as default } from '@/screens/tools/YieldPlannerScreen';
