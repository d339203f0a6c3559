export { RestoreScreen as default } from '@/components/profile/restore/RestoreScreen';
