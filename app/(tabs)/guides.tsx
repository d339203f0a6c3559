export { GuidesScreen as default } from '@/components/guides/GuidesScreen';
