export { MyModsScreen as default } from '@/components/mods/MyModsScreen';
