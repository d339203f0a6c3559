import type { Services } from '@/services/Services';

export type Stores = Pick<Services, 'fileStore' | 'settingsStore'>;
