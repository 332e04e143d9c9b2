import type { AssignableRider, RosterRider } from '@merchant-delivery/domain/riders';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { Replica } from '../../services/shop/Replica';
import { useReplica, type Watched } from '../shop/useReplica';

/** No event tells of a rider's phone that falls silent, or is heard from again. */
const REFETCH_EVERY_MS = 5 * SECOND_MS;

function useRiderList<Rider>(list: Replica<Rider[]>): Watched<Rider[]> {
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => list.isLoading || void list.refresh(), REFETCH_EVERY_MS);
      return () => clearInterval(timer);
    }, [list])
  );
  return useReplica(list);
}

export const useRoster = (): Watched<RosterRider[]> => useRiderList(useWorkspace().delivery.roster.all);

export function useAssignableRiders(): Watched<AssignableRider[]> {
  const { roster } = useWorkspace().delivery;
  const [list] = useState(() => roster.assignable());
  return useRiderList(list);
}
