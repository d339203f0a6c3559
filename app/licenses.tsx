export { LicensesScreen as default } from '@/components/profile/LicensesScreen';
