export { ReferenceScreen as default } from '@/screens/tools/ReferenceScreen';
