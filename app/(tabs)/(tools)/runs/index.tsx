export { RunListScreen as default } from '@/screens/runs/RunListScreen';
