import { searchQuery, type Role } from '@alumni/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import {
  filtersAsParams,
  filtersInForce,
  filtersSchema,
  typedFilter,
  type Filters,
} from '@/lib/search-filters';
import { useAccount, useProfile } from './use-account';
import { useSettled } from './use-settled';

interface Search {
  role: Role;
  setRole: (role: Role) => void;
  /** As typed and chosen. */
  filters: Filters;
  /** What to search by. */
  inForce: Filters;
  /** For the search box, whose text waits until the typing stops. */
  type: (text: string) => void;
  /** Takes effect at once, in one search. */
  choose: (filters: Filters) => void;
}

/** Who is sought, and by what. It starts from the address and stays in it, so that a reload or a link keeps it. */
export function useSearch(): Search {
  const { isPremium } = useAccount();
  const usualRole = useProfile().role === 'student' ? 'worker' : 'student';
  const navigation = useNavigation();
  const linked = useLocalSearchParams();
  const [role, setRole] = useState(() => searchQuery.shape.role.safeParse(linked.role).data ?? usualRole);
  const [chosen, setChosen] = useState<Filters>(() => filtersSchema.safeParse(linked).data ?? {});
  const [filters, setFilters] = useState(chosen);

  const typed = typedFilter(role);
  const text = filters[typed] ?? '';
  const settled = useSettled(text);
  const inForce = filtersInForce(
    { ...filters, [typed]: text === chosen[typed] ? text : settled },
    role,
    isPremium,
  );

  const params = { ...filtersAsParams(inForce), role: role === usualRole ? undefined : role };
  const inAddress = useRef(JSON.stringify(params));
  useEffect(() => {
    if (inAddress.current === JSON.stringify(params)) return;
    inAddress.current = JSON.stringify(params);
    navigation.setParams(params as never);
  });

  return {
    role,
    setRole,
    filters,
    inForce,
    type: (typing) => setFilters({ ...filters, [typed]: typing }),
    choose: (next) => {
      setFilters(next);
      setChosen(next);
    },
  };
}
