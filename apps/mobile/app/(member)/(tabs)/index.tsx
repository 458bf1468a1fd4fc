import { useState, type ReactElement } from 'react';
import { FilterSheet } from '@/components/search/filter-sheet';
import { MatchCard } from '@/components/search/match-card';
import { SearchBar } from '@/components/search/search-bar';
import { Chip, ChipRow, Column, PagedList, Screen, Segments, Text } from '@/components/ui';
import { VerificationReminder } from '@/components/verification/verification-reminder';
import { useProfile } from '@/hooks/use-account';
import { usePagedRoute } from '@/hooks/use-route-query';
import { useSearch } from '@/hooks/use-search';
import { describeFilters, typedFilter } from '@/lib/search-filters';

const ROLE_OPTIONS = [
  { value: 'worker', label: 'Working people' },
  { value: 'student', label: 'Students' },
] as const;

const SUBTITLES = {
  worker: 'Verified people from any university, best match first.',
  student: 'Job-hunting students from any university.',
};

export default function Search(): ReactElement {
  const ownRole = useProfile().role;
  const { role, setRole, filters, inForce, type, choose } = useSearch();
  const [choosing, setChoosing] = useState(false);
  const typed = typedFilter(role);
  const matches = usePagedRoute('searchPeople', { query: { role, ...inForce } });
  const chips = describeFilters(inForce).filter(({ name }) => name !== typed);

  const empty =
    Object.keys(inForce).length > 0
      ? {
          title: 'No one matches',
          message: 'Try fewer filters or another spelling.',
          action: { label: 'Clear filters', onPress: () => choose({}) },
        }
      : {
          title: 'No one here yet',
          message:
            role === 'worker'
              ? 'Working people appear here once they are verified.'
              : 'Students appear here as they join.',
        };

  return (
    <Screen
      header={
        <SearchBar
          label={`Search by ${typed}`}
          text={filters[typed] ?? ''}
          onType={type}
          filterCount={chips.length}
          onOpenFilters={() => setChoosing(true)}
        />
      }
    >
      <PagedList
        // Another search starts from the top.
        key={JSON.stringify(inForce)}
        list={matches}
        renderItem={(match) => <MatchCard match={match} />}
        empty={{ icon: 'people-outline', ...empty }}
        header={
          <>
            <Column gap="xs">
              <Text variant="title">
                {ownRole === 'student' ? 'Find someone to ask' : 'Find someone to help'}
              </Text>
              <Text variant="small" ink="quiet">
                {SUBTITLES[role]}
              </Text>
            </Column>
            <VerificationReminder />
            <Segments label="Who to search for" options={ROLE_OPTIONS} value={role} onChange={setRole} />
            {chips.length > 0 && (
              <ChipRow>
                {chips.map(({ name, label }) => (
                  <Chip
                    key={name}
                    chosen
                    label={label}
                    spokenLabel={`Remove filter ${label}`}
                    trailingIcon="close"
                    onPress={() => choose({ ...filters, [name]: undefined })}
                  />
                ))}
              </ChipRow>
            )}
          </>
        }
      />
      {choosing && (
        <FilterSheet
          role={role}
          filters={filters}
          onClose={() => setChoosing(false)}
          onApply={(chosen) => {
            choose(chosen);
            setChoosing(false);
          }}
        />
      )}
    </Screen>
  );
}
