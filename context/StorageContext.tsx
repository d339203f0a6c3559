import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type PropsWithChildren } from 'react';

import { createStorage, type Storage } from '@/storage/createStorage';

import { useServices } from './ServicesContext';

// By default an edit reaches the screen one task later, and until then a released slider shows its old value.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

const StorageContext = createContext<Storage | null>(null);

export function StorageProvider({ children }: PropsWithChildren) {
    const services = useServices();
    const [storage] = useState(() => createStorage(services, services.generateId));
    const [queryClient] = useState(createQueryClient);

    return (
        <StorageContext value={storage}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </StorageContext>
    );
}

export function useStorage(): Storage {
    const storage = use(StorageContext);
    if (!storage) throw new Error('useStorage must be called inside StorageProvider');
    return storage;
}

/** All data is local and only this app changes it, so a query needs no network, no retry and no refetch. */
function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                networkMode: 'always',
                staleTime: Infinity,
                gcTime: Infinity,
                retry: false,
                structuralSharing: false,
            },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}
