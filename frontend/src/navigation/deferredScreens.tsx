import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { QueryView, Screen } from '../components/ui';
import type { Loadable } from '../types/loadable';
import type { Routes, TabRoutes } from '../types/routes';
import { rethrowImportFailure } from '../utils/imports';

type DeferredRoute = Exclude<keyof Routes | keyof TabRoutes, 'Tabs' | 'Home'>;
type Screens = Record<`${DeferredRoute}Screen`, unknown>;

function loadScreens(): Promise<Screens> {
  return import('../screens').catch(rethrowImportFailure);
}

/** Charts, gestures and every other screen load in one piece, after Home and before anyone could be offline. */
export function useDeferredScreens(enabled = true): Loadable<Screens> {
  const { data, error, refetch } = useQuery({
    queryKey: ['screens'],
    queryFn: loadScreens,
    enabled,
    staleTime: Infinity,
    structuralSharing: false,
    refetchOnReconnect: true,
  });
  return { data, error, retry: () => void refetch() };
}

export function deferredScreen(route: DeferredRoute): ComponentType {
  return function DeferredScreen(props: object): ReactNode {
    const screens = useDeferredScreens();
    const Loaded = screens.data?.[`${route}Screen`] as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;

    return (
      <Screen title="">
        <QueryView query={screens}>{() => null}</QueryView>
      </Screen>
    );
  };
}
