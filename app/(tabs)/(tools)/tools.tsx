export { ToolsHubScreen as default } from '@/screens/tools/ToolsHubScreen';
