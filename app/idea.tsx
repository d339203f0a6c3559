export { IdeaScreen as default } from '@/components/profile/IdeaScreen';
