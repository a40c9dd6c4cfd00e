import { useQuery } from '@tanstack/react-query';
import { reference } from '@/lib/reference';

type Lists = typeof reference;

/** A bundled list's functions, as in `useReference('airlines')?.airlineByCode(code)`. */
export function useReference<Name extends keyof Lists>(
  name: Name,
): Awaited<ReturnType<Lists[Name]>> | undefined {
  return useQuery({
    queryKey: ['reference', name],
    queryFn: (): Promise<unknown> => reference[name](),
    staleTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    refetchOnReconnect: true,
  }).data as Awaited<ReturnType<Lists[Name]>> | undefined;
}
