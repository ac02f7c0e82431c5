import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Adapters, PositionResult } from '../../types/adapters';
import type { Area } from '../utils/area';
import { MINUTE_MS } from '../utils/time';
import { useAdapters, useStores } from './useDependencies';
import { usePreference } from './usePreference';

const POSITION_KEY = ['position'];
const POSITION_STALE_MS = 5 * MINUTE_MS;

type Position = PositionResult | { status: 'unasked' };

export type PositionStatus = Position['status'] | 'locating';

export type PositionFailure = Exclude<PositionResult['status'], 'found'>;

export interface ShopperArea {
  /** The chosen ZIP code, else the device's position, else the home ZIP code. */
  area: Area | null;
  /** Null while the shopper has chosen a ZIP code, since the position is then not read. */
  positionStatus: PositionStatus | null;
}

/** Never prompts. */
async function readPosition(
  { permissions, location }: Adapters,
  isLocationRefused: boolean,
): Promise<Position> {
  const permission = await permissions.getStatus('location');
  if (permission === 'granted') {
    return location.getCurrentPosition();
  }
  if (permission === 'unavailable') {
    return { status: 'unavailable' };
  }
  const isDenied = permission === 'blocked' || isLocationRefused;
  return { status: isDenied ? 'denied' : 'unasked' };
}

/** The one area of every local feature. The position is read only while `isNeeded`. */
export function useArea(isNeeded = true): ShopperArea {
  const adapters = useAdapters();
  const { radiusMiles, chosenZip, isLocationRefused } = useStore(
    useStores().area,
  );
  const homeZip = usePreference('home_zip');
  const { data: position, isPending } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => readPosition(adapters, isLocationRefused),
    enabled: isNeeded && chosenZip === null,
    // A failure is read again on each return to the app, such as from the system settings.
    staleTime: ({ state }) =>
      state.data?.status === 'found' ? POSITION_STALE_MS : 0,
  });

  if (chosenZip !== null) {
    return { area: { radiusMiles, zip: chosenZip }, positionStatus: null };
  }
  if (isPending) {
    return { area: null, positionStatus: 'locating' };
  }
  if (position?.status === 'found') {
    const { coordinates } = position;
    return { area: { radiusMiles, coordinates }, positionStatus: 'found' };
  }
  return {
    area: homeZip === null ? null : { radiusMiles, zip: homeZip },
    positionStatus: position?.status ?? 'unavailable',
  };
}

interface PositionRequest {
  requestPosition: () => void;
  isLocating: boolean;
  /** Why the last request found no position. */
  failure: PositionFailure | null;
}

/** Asks for the permission if needed, and centers the area on the device's position. */
export function usePositionRequest(onFound?: () => void): PositionRequest {
  const { permissions, location } = useAdapters();
  const areaStore = useStores().area;
  const queryClient = useQueryClient();
  const { mutate, data, isPending, isError } = useMutation({
    gcTime: 0,
    async mutationFn(): Promise<PositionResult> {
      const permission = await permissions.requestPermission('location');
      areaStore.setState({ isLocationRefused: permission !== 'granted' });
      if (permission === 'granted') {
        return location.getCurrentPosition();
      }
      return { status: permission === 'unavailable' ? permission : 'denied' };
    },
    async onSuccess(position) {
      await queryClient.cancelQueries({ queryKey: POSITION_KEY });
      queryClient.setQueryData(POSITION_KEY, position);
      if (position.status === 'found') {
        areaStore.setState({ chosenZip: null });
        onFound?.();
      }
    },
  });
  const status = isError ? 'unavailable' : data?.status;
  return {
    requestPosition: () => mutate(),
    isLocating: isPending,
    failure: status === undefined || status === 'found' ? null : status,
  };
}
