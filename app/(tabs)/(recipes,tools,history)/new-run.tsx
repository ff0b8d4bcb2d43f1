export { RunSetupScreen as default } from '@/screens/runs/RunSetupScreen';
